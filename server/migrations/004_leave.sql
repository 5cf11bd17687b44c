-- Up Migration

CREATE TABLE leave_types (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  name text NOT NULL,
  -- Selects the icon and colour that clients show.
  category text NOT NULL DEFAULT 'other',
  yearly_days numeric(4, 1) NOT NULL CHECK (yearly_days >= 0),
  archived_at timestamptz,
  UNIQUE (org_id, id)
);
CREATE UNIQUE INDEX leave_types_name_key ON leave_types (org_id, lower(name))
  WHERE archived_at IS NULL;

CREATE TABLE holidays (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  date date NOT NULL,
  name text NOT NULL,
  CONSTRAINT holidays_date_key UNIQUE (org_id, date)
);

-- A row covers the dates after the previous row's last_date. organisations.working_days covers
-- those after the last row.
CREATE TABLE past_working_weeks (
  org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  last_date date NOT NULL,
  working_days smallint[] NOT NULL,
  PRIMARY KEY (org_id, last_date)
);

CREATE TABLE leave_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  person_id uuid NOT NULL,
  type_id uuid NOT NULL,
  from_date date NOT NULL,
  to_date date NOT NULL CHECK (to_date >= from_date),
  half_day boolean NOT NULL,
  days numeric(4, 1) NOT NULL CHECK (days >= 0),
  reason text,
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'approved', 'rejected', 'cancelled')),
  level integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (org_id, person_id) REFERENCES people (org_id, id) ON DELETE CASCADE,
  FOREIGN KEY (org_id, type_id) REFERENCES leave_types (org_id, id),
  CONSTRAINT leave_requests_overlap_exclusion EXCLUDE USING gist (
    person_id WITH =,
    daterange(from_date, to_date, '[]') WITH &&
  ) WHERE (status IN ('pending', 'approved'))
);
CREATE INDEX leave_requests_list_index ON leave_requests (person_id, from_date, id);
CREATE INDEX leave_requests_period_index ON leave_requests (org_id, to_date, from_date);
CREATE INDEX leave_requests_type_index ON leave_requests (type_id);

-- The working days that a pending or approved request is charged for.
CREATE TABLE leave_days (
  request_id uuid NOT NULL REFERENCES leave_requests ON DELETE CASCADE,
  date date NOT NULL,
  -- Copied from the request, for the two indexes below.
  org_id uuid NOT NULL,
  person_id uuid NOT NULL,
  PRIMARY KEY (request_id, date)
);
CREATE UNIQUE INDEX leave_days_person_key ON leave_days (person_id, date);
CREATE INDEX leave_days_organisation_index ON leave_days (org_id, date);

CREATE VIEW approved_leave_days AS
  SELECT leave_days.org_id, leave_days.person_id, date, half_day, request_id
  FROM leave_days
  JOIN leave_requests ON leave_requests.id = request_id
  WHERE status = 'approved';
