/** An employee's deletion request is carried out after this long unless an admin confirms it. */
export const EMPLOYEE_DELETION_DELAY_DAYS = 28;
/** A visitor's data is kept this long after their last gate event, for incident follow-up. */
export const VISITOR_DELETION_DELAY_DAYS = 3;
export const INACTIVE_VISITOR_RETENTION_MONTHS = 12;
