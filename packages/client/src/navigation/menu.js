import {isAdmin} from '@portico/domain/accounts';
import {i18n} from '../i18n/index.js';

const SCREEN_ICONS = {
  Activities: 'clipboard-text-outline',
  AdminVisits: 'calendar-account-outline',
  ApprovalChains: 'sitemap-outline',
  Approvals: 'check-decagram-outline',
  Attendance: 'clock-check-outline',
  AttendanceSheet: 'table-clock',
  AuditLog: 'history',
  DeletionRequests: 'account-remove-outline',
  Employees: 'account-group-outline',
  Exports: 'tray-arrow-down',
  GateLog: 'door-open',
  Home: 'home-variant-outline',
  HostedVisits: 'badge-account-outline',
  Integrations: 'connection',
  Kiosks: 'tablet',
  Leave: 'calendar-month-outline',
  LeavePolicy: 'beach',
  Notifications: 'bell-outline',
  OnSite: 'map-marker-account-outline',
  Organisation: 'domain',
  Overview: 'view-dashboard-outline',
  Regularisations: 'clock-edit-outline',
  Security: 'shield-alert-outline',
  Settings: 'cog-outline',
  Setup: 'format-list-checks',
  Sites: 'map-marker-radius-outline',
  TeamAttendance: 'account-multiple-outline',
  VisitorProfile: 'account-outline',
  Visits: 'badge-account-outline',
};

const ADMIN_SECTIONS = {
  admin: ['Overview', 'Employees', 'AttendanceSheet', 'Security'],
  gate: ['AdminVisits', 'OnSite', 'GateLog'],
  organisation: ['Setup', 'Organisation', 'Sites', 'Kiosks', 'ApprovalChains', 'LeavePolicy'],
  data: ['Exports', 'Integrations', 'AuditLog', 'DeletionRequests'],
};

function describeScreen(name) {
  return {name, icon: SCREEN_ICONS[name], label: i18n.t(`navigation.screens.${name}`)};
}

/** The person's main screens as `{name, icon, label}`. The last tab, More, is the client's own. */
export function getTabs(person) {
  const names =
    person.kind === 'employee'
      ? ['Home', 'Attendance', 'Leave', 'Approvals']
      : ['Visits', 'VisitorProfile'];
  return names.map(describeScreen);
}

/** The person's other screens as `{key, title, items: [{name, icon, label}]}`. */
export function getMenuSections(person) {
  const teamScreens = person.hasReports ? ['TeamAttendance'] : [];
  const sections = {
    ...(person.kind === 'employee' && {
      work: ['Activities', 'Regularisations', 'HostedVisits', ...teamScreens],
    }),
    ...(isAdmin(person) && ADMIN_SECTIONS),
    account: ['Notifications', 'Settings'],
  };
  return Object.entries(sections).map(([key, names]) => ({
    key,
    title: i18n.t(`navigation.sections.${key}`),
    items: names.map(describeScreen),
  }));
}
