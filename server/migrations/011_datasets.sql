-- Up Migration

-- ISO 8601 in a site's time zone: 2027-03-01T09:02:00+05:30.
CREATE FUNCTION format_zoned(instant timestamptz, time_zone text) RETURNS text
  LANGUAGE sql STABLE PARALLEL SAFE
  RETURN to_char(instant AT TIME ZONE time_zone, 'YYYY-MM-DD"T"HH24:MI:SS')
    || right('+' || left(((instant AT TIME ZONE time_zone) - (instant AT TIME ZONE 'UTC'))::text, -3), 6);

-- updated_at orders the integration API's change feed; no rule reads it. The transaction takes its
-- id before the stamp, so that a reader sees it in pg_stat_activity and waits for its rows.
CREATE FUNCTION set_updated_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_current_xact_id();
  NEW.updated_at = clock_timestamp();
  RETURN NEW;
END;
$$;

ALTER TABLE attendance_records ADD updated_at timestamptz(3) NOT NULL DEFAULT now();
CREATE INDEX attendance_records_change_index ON attendance_records (org_id, updated_at, id);
CREATE TRIGGER attendance_records_updated_at
  BEFORE INSERT OR UPDATE ON attendance_records
  FOR EACH ROW EXECUTE FUNCTION set_updated_at();

ALTER TABLE leave_requests ADD updated_at timestamptz(3) NOT NULL DEFAULT now();
CREATE INDEX leave_requests_change_index ON leave_requests (org_id, updated_at, id);
CREATE TRIGGER leave_requests_updated_at
  BEFORE INSERT OR UPDATE ON leave_requests
  FOR EACH ROW EXECUTE FUNCTION set_updated_at();

ALTER TABLE activities ADD updated_at timestamptz(3) NOT NULL DEFAULT now();
CREATE INDEX activities_change_index ON activities (org_id, updated_at, id);
CREATE TRIGGER activities_updated_at
  BEFORE INSERT OR UPDATE ON activities
  FOR EACH ROW EXECUTE FUNCTION set_updated_at();

ALTER TABLE visits ADD updated_at timestamptz(3) NOT NULL DEFAULT now();
CREATE INDEX visits_change_index ON visits (org_id, updated_at, id);
CREATE TRIGGER visits_updated_at
  BEFORE INSERT OR UPDATE ON visits
  FOR EACH ROW EXECUTE FUNCTION set_updated_at();

ALTER TABLE gate_events ADD updated_at timestamptz(3) NOT NULL DEFAULT now();
CREATE INDEX gate_events_change_index ON gate_events (org_id, updated_at, id);
CREATE TRIGGER gate_events_updated_at
  BEFORE INSERT OR UPDATE ON gate_events
  FOR EACH ROW EXECUTE FUNCTION set_updated_at();

ALTER TABLE people ADD updated_at timestamptz(3) NOT NULL DEFAULT now();
CREATE INDEX people_change_index ON people (org_id, updated_at, id);
CREATE TRIGGER people_updated_at
  BEFORE INSERT OR UPDATE OF org_id, name, roles, employee_number, manager_id, active ON people
  FOR EACH ROW EXECUTE FUNCTION set_updated_at();
