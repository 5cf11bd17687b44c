const audiences = ['admin'];

export const adminRoutes = [
  {
    name: 'Setup',
    path: '/admin/setup',
    audiences,
    loadPage: async () => (await import('./organisation/SetupPage.jsx')).SetupPage,
  },
  {
    name: 'Organisation',
    path: '/admin/organisation',
    audiences,
    loadPage: async () => (await import('./organisation/OrganisationPage.jsx')).OrganisationPage,
  },
  {
    name: 'Sites',
    path: '/admin/sites',
    audiences,
    loadPage: async () => (await import('./sites/SitesPage.jsx')).SitesPage,
  },
  {
    name: 'Employees',
    path: '/admin/employees',
    audiences,
    loadPage: async () => (await import('./employees/EmployeesPage.jsx')).EmployeesPage,
  },
  {
    name: 'EmployeeImport',
    path: '/admin/employees/import',
    audiences,
    loadPage: async () => (await import('./employeeImport/ImportPage.jsx')).ImportPage,
  },
  {
    name: 'EmployeeDetail',
    path: '/admin/employees/:id',
    audiences,
    loadPage: async () => (await import('./employees/EmployeePage.jsx')).EmployeePage,
  },
  {
    name: 'Exports',
    path: '/admin/exports',
    audiences,
    loadPage: async () => (await import('./records/ExportsPage.jsx')).ExportsPage,
  },
  {
    name: 'AuditLog',
    path: '/admin/audit',
    audiences,
    loadPage: async () => (await import('./records/AuditLogPage.jsx')).AuditLogPage,
  },
  {
    name: 'DeletionRequests',
    path: '/admin/deletion-requests',
    audiences,
    loadPage: async () => (await import('./records/DeletionRequestsPage.jsx')).DeletionRequestsPage,
  },
  {
    name: 'Integrations',
    path: '/admin/integrations',
    audiences,
    loadPage: async () => (await import('./integrations/IntegrationsPage.jsx')).IntegrationsPage,
  },
  {
    name: 'WebhookDetail',
    path: '/admin/integrations/webhooks/:id',
    audiences,
    loadPage: async () => (await import('./integrations/WebhookPage.jsx')).WebhookPage,
  },
];
