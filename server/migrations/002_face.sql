-- Up Migration

-- Every decision is kept. A person's latest row is the one in force.
CREATE TABLE face_consents (
  person_id uuid NOT NULL REFERENCES people ON DELETE CASCADE,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  decision text NOT NULL CHECK (decision IN ('granted', 'declined', 'withdrawn')),
  version integer NOT NULL,
  decided_at timestamptz NOT NULL,
  PRIMARY KEY (person_id, sequence_number)
);

CREATE TABLE face_enrolments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  person_id uuid NOT NULL UNIQUE REFERENCES people ON DELETE CASCADE,
  -- Null for a visitor.
  org_id uuid REFERENCES organisations ON DELETE CASCADE,
  -- Assigned under the organisation's enrolment lock, so it ascends in commit order per org_id.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  model_id text NOT NULL,
  -- template and portrait are encrypted.
  template bytea NOT NULL,
  portrait bytea NOT NULL,
  camera_type text NOT NULL CHECK (camera_type IN ('phone', 'webcam')),
  device_id text,
  is_held boolean NOT NULL DEFAULT false,
  duplicate_person_id uuid REFERENCES people ON DELETE SET NULL,
  duplicate_match_score real,
  enrolled_at timestamptz NOT NULL,
  FOREIGN KEY (org_id, person_id) REFERENCES people (org_id, id) ON DELETE CASCADE
);
-- Keeps the template in the row and the portrait out of it, for the duplicate search.
ALTER TABLE face_enrolments
  ALTER template SET STORAGE PLAIN,
  ALTER portrait SET STORAGE EXTERNAL;
CREATE INDEX face_enrolments_search_index ON face_enrolments (org_id, sequence_number);
CREATE INDEX face_enrolments_held_index ON face_enrolments (org_id, sequence_number) WHERE is_held;
CREATE INDEX face_enrolments_duplicate_index ON face_enrolments (duplicate_person_id)
  WHERE duplicate_person_id IS NOT NULL;

-- An employee with a row cannot enrol until an admin deletes it. It outlives the enrolment.
CREATE TABLE face_reset_requirements (
  person_id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  -- Set while the employee's request for a reset is undecided.
  requested_at timestamptz,
  FOREIGN KEY (org_id, person_id) REFERENCES people (org_id, id) ON DELETE CASCADE
);
CREATE INDEX face_reset_requirements_list_index
  ON face_reset_requirements (org_id, requested_at, person_id);

-- A visitor's lock applies at one organisation only.
CREATE TABLE face_locks (
  person_id uuid NOT NULL REFERENCES people ON DELETE CASCADE,
  org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  locked_at timestamptz NOT NULL,
  PRIMARY KEY (person_id, org_id)
);
CREATE INDEX face_locks_list_index ON face_locks (org_id, locked_at, person_id);

CREATE TABLE face_attempts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  person_id uuid NOT NULL REFERENCES people ON DELETE CASCADE,
  -- Null for a visitor's enrolment.
  org_id uuid REFERENCES organisations ON DELETE CASCADE,
  purpose text NOT NULL CHECK (purpose IN ('enrol', 'attendance', 'gate')),
  outcome text NOT NULL CHECK (outcome IN ('passed', 'spoof', 'mismatch', 'poor_quality')),
  liveness text NOT NULL CHECK (liveness IN ('live', 'spoof', 'poor_quality')),
  liveness_score real,
  match_score real,
  quality_issue text,
  spoof_reason text,
  -- Whether it counts toward the daily enrolment limit or the lock. An admin's reset clears it.
  is_counted boolean NOT NULL,
  -- Encrypted; cleared after 30 days.
  evidence_frame bytea CHECK (evidence_frame IS NULL OR outcome IN ('spoof', 'mismatch')),
  at timestamptz NOT NULL
);
CREATE INDEX face_attempts_person_index ON face_attempts (person_id, at);
CREATE INDEX face_attempts_organisation_index ON face_attempts (org_id);
CREATE INDEX face_attempts_flagged_index ON face_attempts (org_id, at, sequence_number)
  WHERE outcome IN ('spoof', 'mismatch');
CREATE INDEX face_attempts_retention_index ON face_attempts (at) WHERE evidence_frame IS NOT NULL;

-- A keyed hash of each assessed frame. It links to no person and never expires, because a
-- recording can be replayed at any later date.
CREATE TABLE face_frame_hashes (hash bytea PRIMARY KEY);

-- Webcams other than the one that an employee enrolled with.
CREATE TABLE face_webcams (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  person_id uuid NOT NULL,
  org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  device_id text NOT NULL,
  label text,
  status text NOT NULL CHECK (status IN ('pending', 'allowed', 'refused')),
  requested_at timestamptz NOT NULL,
  UNIQUE (person_id, device_id),
  FOREIGN KEY (org_id, person_id) REFERENCES people (org_id, id) ON DELETE CASCADE
);
CREATE INDEX face_webcams_list_index ON face_webcams (org_id, status, requested_at, id);
