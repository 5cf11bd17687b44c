// The columns of the exports, the integration API and webhook payloads. docs/openapi.yaml promises
// them. In each query, `record` is the dataset's table and `clock.time` is the current time.

const EMPLOYEE_COLUMNS = `
  record.person_id AS employee_id, employee.employee_number, employee.name AS employee_name`;
const SITE_COLUMNS = 'record.site_id, site.name AS site_name';
const JOIN_EMPLOYEE = 'LEFT JOIN people employee ON employee.id = record.person_id';
const JOIN_SITE = 'JOIN sites site ON site.id = record.site_id';

const ATTENDANCE = {
  columns: `
    record.id, record.date, ${EMPLOYEE_COLUMNS}, ${SITE_COLUMNS},
    format_zoned(record.in_at, site.time_zone) AS in_at,
    format_zoned(record.out_at, site.time_zone) AS out_at,
    (floor(date_part('epoch', record.out_at) / 60) - floor(date_part('epoch', record.in_at) / 60))::integer
      AS worked_minutes,
    CASE
      WHEN record.in_at IS NULL THEN 'absent'
      WHEN record.out_at IS NULL AND record.open_until <= clock.time THEN 'partial'
      ELSE 'present'
    END AS status,
    record.source`,
  tables: `attendance_records record ${JOIN_SITE} ${JOIN_EMPLOYEE}`,
  date: 'record.date',
  order: 'record.date, record.id',
};

const LEAVE = {
  columns: `
    record.id, ${EMPLOYEE_COLUMNS}, leave_type.name AS leave_type, record.from_date AS "from",
    record.to_date AS "to", record.half_day, record.days, record.status`,
  tables: `
    leave_requests record JOIN leave_types leave_type ON leave_type.id = record.type_id
    ${JOIN_EMPLOYEE}`,
  date: 'record.from_date',
  lastDate: 'record.to_date',
  order: 'record.from_date, record.id',
};

const ACTIVITIES = {
  columns: `
    record.id, format_zoned(record.at, site.time_zone) AS at, ${EMPLOYEE_COLUMNS}, ${SITE_COLUMNS},
    record.title, record.note, record.lat, record.lng,
    format_zoned(record.recorded_offline_at, site.time_zone) AS recorded_offline_at`,
  tables: `activities record ${JOIN_SITE} ${JOIN_EMPLOYEE}`,
  date: 'record.date',
  order: 'record.date, record.sequence_number',
};

const VISITS = {
  columns: `
    record.id, record.visitor_id, visitor.name AS visitor_name, visitor.company AS visitor_company,
    record.host_id, host.name AS host_name, ${SITE_COLUMNS},
    format_zoned(record.start_at, site.time_zone) AS start,
    format_zoned(record.end_at, site.time_zone) AS "end",
    record.purpose, record.status,
    format_zoned(record.checked_in_at, site.time_zone) AS checked_in_at,
    format_zoned(record.checked_out_at, site.time_zone) AS checked_out_at`,
  tables: `
    visits record ${JOIN_SITE}
    LEFT JOIN people visitor ON visitor.id = record.visitor_id
    LEFT JOIN people host ON host.id = record.host_id`,
  date: '(record.start_at AT TIME ZONE site.time_zone)::date',
  order: 'record.start_at, record.id',
};

const GATE_EVENTS = {
  columns: `
    record.id, format_zoned(record.at, site.time_zone) AS at, ${SITE_COLUMNS},
    kiosk.name AS kiosk_name, record.visit_id, visit.visitor_id, visitor.name AS visitor_name,
    record.result, record.reason, record.temp_c, record.temperature_source`,
  tables: `
    gate_events record ${JOIN_SITE}
    LEFT JOIN kiosks kiosk ON kiosk.id = record.kiosk_id
    LEFT JOIN visits visit ON visit.id = record.visit_id
    LEFT JOIN people visitor ON visitor.id = visit.visitor_id`,
  date: '(record.at AT TIME ZONE site.time_zone)::date',
  order: 'record.at, record.id',
};

const EMPLOYEES = {
  columns: `
    record.id, record.name, record.email, record.roles, record.employee_number, record.manager_id,
    manager.email AS manager_email, record.active`,
  tables: 'people record LEFT JOIN people manager ON manager.id = record.manager_id',
  order: 'record.sort_name, record.id',
};

export const DATASETS = {
  attendance: ATTENDANCE,
  leave: LEAVE,
  activities: ACTIVITIES,
  visits: VISITS,
  'gate-events': GATE_EVENTS,
  employees: EMPLOYEES,
};
