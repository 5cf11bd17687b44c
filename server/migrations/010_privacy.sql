-- Up Migration

CREATE TABLE deletion_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null for a person who is not an employee.
  org_id uuid REFERENCES organisations ON DELETE SET NULL,
  person_id uuid CONSTRAINT deletion_requests_person_key UNIQUE REFERENCES people ON DELETE SET NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'done')),
  requested_at timestamptz NOT NULL,
  scheduled_at timestamptz NOT NULL,
  completed_at timestamptz
);
CREATE INDEX deletion_requests_list_index ON deletion_requests (org_id, status, requested_at, id);
CREATE INDEX deletion_requests_due_index ON deletion_requests (scheduled_at) WHERE status = 'open';
