-- Up Migration

-- One row per person and site-local date, derived from that day's punches and corrections.
CREATE TABLE attendance_records (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  -- Null once the person has been deleted.
  person_id uuid,
  site_id uuid NOT NULL,
  date date NOT NULL,
  -- Null when an admin has corrected the day to absent.
  in_at timestamptz,
  out_at timestamptz,
  -- Without out_at, the record is partial from here on: 16 hours after in_at, or the next check-in.
  open_until timestamptz,
  in_lat double precision,
  in_lng double precision,
  source text NOT NULL CHECK (source IN ('face', 'regularised')),
  -- When the person was told that the check-out is missing.
  reminded_at timestamptz,
  CHECK (out_at IS NULL OR (in_at IS NOT NULL AND out_at > in_at)),
  CHECK ((open_until IS NULL) = (in_at IS NULL)),
  UNIQUE (person_id, date),
  FOREIGN KEY (org_id, person_id) REFERENCES people (org_id, id) ON DELETE SET NULL (person_id),
  FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id)
);
CREATE INDEX attendance_records_date_index ON attendance_records (org_id, date, id);
CREATE INDEX attendance_records_site_index ON attendance_records (site_id, date);
CREATE INDEX attendance_records_open_index ON attendance_records (org_id, open_until)
  WHERE out_at IS NULL;
CREATE INDEX attendance_records_reminder_index ON attendance_records (open_until)
  WHERE out_at IS NULL AND reminded_at IS NULL;

CREATE TABLE attendance_punches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  record_id uuid NOT NULL REFERENCES attendance_records ON DELETE CASCADE,
  site_id uuid NOT NULL,
  type text NOT NULL CHECK (type IN ('in', 'out')),
  at timestamptz NOT NULL,
  lat double precision,
  lng double precision,
  accuracy_m double precision,
  distance_m integer,
  FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id)
);
CREATE INDEX attendance_punches_record_index ON attendance_punches (record_id, at);
CREATE INDEX attendance_punches_site_index ON attendance_punches (org_id, site_id);

CREATE FUNCTION refuse_punch_update() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'an update of attendance_punches can only set the location columns to null';
END;
$$;

CREATE TRIGGER attendance_punches_immutable BEFORE UPDATE ON attendance_punches
  FOR EACH ROW
  WHEN (
    (OLD.record_id, OLD.site_id, OLD.type, OLD.at) <> (NEW.record_id, NEW.site_id, NEW.type, NEW.at)
    OR num_nonnulls(NEW.lat, NEW.lng, NEW.accuracy_m, NEW.distance_m) > 0
  )
  EXECUTE FUNCTION refuse_punch_update();

CREATE TABLE regularisation_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  person_id uuid NOT NULL,
  site_id uuid NOT NULL,
  date date NOT NULL,
  in_at timestamptz NOT NULL,
  -- Null for a shift that is still in progress.
  out_at timestamptz CHECK (out_at > in_at),
  reason text NOT NULL,
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'approved', 'rejected', 'cancelled')),
  level integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (org_id, person_id) REFERENCES people (org_id, id) ON DELETE CASCADE,
  FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id)
);
CREATE UNIQUE INDEX regularisation_requests_pending_key ON regularisation_requests (person_id, date)
  WHERE status = 'pending';
CREATE INDEX regularisation_requests_list_index
  ON regularisation_requests (person_id, sequence_number);
CREATE INDEX regularisation_requests_site_index ON regularisation_requests (org_id, site_id);

CREATE TABLE attendance_corrections (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  record_id uuid NOT NULL REFERENCES attendance_records ON DELETE CASCADE,
  site_id uuid NOT NULL,
  origin text NOT NULL CHECK (origin IN ('regularisation', 'admin')),
  regularisation_id uuid UNIQUE REFERENCES regularisation_requests ON DELETE SET NULL,
  in_at timestamptz,
  out_at timestamptz,
  previous_in_at timestamptz,
  previous_out_at timestamptz,
  -- Null once the employee or the author has been deleted.
  reason text,
  author_id uuid REFERENCES people ON DELETE SET NULL,
  -- When the times were typed. The correction supersedes the punches made until then.
  entered_at timestamptz NOT NULL,
  applied_at timestamptz NOT NULL,
  FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id)
);
CREATE INDEX attendance_corrections_record_index
  ON attendance_corrections (record_id, sequence_number);
CREATE INDEX attendance_corrections_site_index ON attendance_corrections (org_id, site_id);
CREATE INDEX attendance_corrections_author_index ON attendance_corrections (author_id);

-- The attendance sheet lists active and deactivated employees together.
CREATE INDEX people_sheet_index ON people (org_id, sort_name, id);
