-- Up Migration

CREATE DOMAIN approval_subject AS text CHECK (VALUE IN ('leave', 'regularisation', 'visit'));
CREATE DOMAIN approval_level_kind AS text CHECK (VALUE IN ('manager', 'host', 'people'));

CREATE TABLE approval_chains (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  subject approval_subject NOT NULL,
  -- Null while the chain is the organisation's default.
  edited_at timestamptz,
  UNIQUE (org_id, subject)
);

CREATE TABLE approval_chain_levels (
  chain_id uuid NOT NULL REFERENCES approval_chains ON DELETE CASCADE,
  level integer NOT NULL CHECK (level BETWEEN 1 AND 3),
  kind approval_level_kind NOT NULL,
  name text,
  approver_ids uuid[] NOT NULL,
  PRIMARY KEY (chain_id, level)
);

-- One row per approval round of a leave request, regularisation request or visit.
CREATE TABLE approvals (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  subject approval_subject NOT NULL,
  subject_id uuid NOT NULL,
  approval_round integer NOT NULL,
  -- Not a composite key, because a visitor belongs to no organisation.
  requester_id uuid NOT NULL REFERENCES people ON DELETE CASCADE,
  host_id uuid,
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'approved', 'rejected', 'withdrawn')),
  level integer NOT NULL DEFAULT 1,
  submitted_at timestamptz NOT NULL,
  UNIQUE (org_id, id),
  UNIQUE (subject_id, subject, approval_round),
  FOREIGN KEY (org_id, host_id) REFERENCES people (org_id, id) ON DELETE SET NULL (host_id)
);
CREATE UNIQUE INDEX approvals_pending_key ON approvals (subject_id, subject) WHERE status = 'pending';
CREATE INDEX approvals_requester_index ON approvals (requester_id);
CREATE INDEX approvals_host_index ON approvals (host_id) WHERE host_id IS NOT NULL;

-- The chain as it was at submission, with the decision on each level.
CREATE TABLE approval_steps (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL,
  approval_id uuid NOT NULL,
  level integer NOT NULL,
  kind approval_level_kind NOT NULL,
  name text,
  -- The people whom the level named, with manager and host resolved.
  candidate_ids uuid[] NOT NULL,
  -- The people who may decide the level. Empty until the request reaches it.
  assignee_ids uuid[] NOT NULL DEFAULT '{}',
  assignment text NOT NULL DEFAULT 'chain' CHECK (assignment IN ('chain', 'admins', 'exception')),
  status text NOT NULL DEFAULT 'unreached'
    CHECK (status IN ('unreached', 'pending', 'approved', 'rejected', 'withdrawn')),
  reached_at timestamptz,
  reminded_at timestamptz,
  approver_id uuid,
  comment text,
  decided_at timestamptz,
  UNIQUE (approval_id, level),
  FOREIGN KEY (org_id, approval_id) REFERENCES approvals (org_id, id) ON DELETE CASCADE,
  FOREIGN KEY (org_id, approver_id) REFERENCES people (org_id, id) ON DELETE SET NULL (approver_id)
);
CREATE INDEX approval_steps_inbox_index ON approval_steps USING gin (assignee_ids)
  WHERE status = 'pending';
CREATE INDEX approval_steps_pending_index ON approval_steps (org_id) WHERE status = 'pending';
CREATE INDEX approval_steps_reminder_index ON approval_steps (reached_at)
  WHERE status = 'pending' AND reminded_at IS NULL;
CREATE INDEX approval_steps_decision_index ON approval_steps (approver_id, decided_at, id);
