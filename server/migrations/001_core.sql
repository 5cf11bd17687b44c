-- Up Migration

CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Lower case without diacritics, for searching and sorting names.
CREATE FUNCTION fold_text(source text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN lower(regexp_replace(normalize(source, NFD), '[\u0300-\u036f]', '', 'g'));

CREATE TABLE organisations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  code text NOT NULL UNIQUE CHECK (length(code) = 6),
  time_zone text NOT NULL,
  temp_limit_c numeric(3, 1) NOT NULL DEFAULT 37.5,
  -- ISO weekdays: 1 is Monday, 7 is Sunday.
  working_days smallint[] NOT NULL DEFAULT '{1,2,3,4,5}',
  created_at timestamptz NOT NULL
);

CREATE TABLE sites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  name text NOT NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  radius_m integer NOT NULL CHECK (radius_m BETWEEN 50 AND 1000),
  time_zone text NOT NULL,
  archived_at timestamptz,
  UNIQUE (org_id, id)
);
CREATE UNIQUE INDEX sites_name_key ON sites (org_id, lower(name)) WHERE archived_at IS NULL;
CREATE INDEX sites_list_index ON sites (org_id, name, id);

-- A row is an account. kind is null until its owner joins an organisation or becomes a visitor.
CREATE TABLE people (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  -- Deferred, so that closing an organisation can delete its records before detaching its members.
  org_id uuid REFERENCES organisations DEFERRABLE INITIALLY DEFERRED,
  kind text CHECK (kind IN ('employee', 'visitor')),
  roles text[] NOT NULL DEFAULT '{}' CHECK (roles <@ '{employee,approver,admin}'),
  name text,
  sort_name text GENERATED ALWAYS AS (fold_text(name)) STORED,
  phone text,
  company text,
  employee_number text,
  search_text text GENERATED ALWAYS AS (
    fold_text(coalesce(name, '') || ' ' || email || ' ' || coalesce(employee_number, ''))
  ) STORED,
  manager_id uuid CHECK (manager_id <> id),
  face_status text NOT NULL DEFAULT 'none' CHECK (face_status IN ('none', 'enrolled', 'locked')),
  active boolean NOT NULL DEFAULT true,
  language text NOT NULL,
  muted_categories text[] NOT NULL DEFAULT '{}',
  joined_at timestamptz,
  deactivated_at timestamptz,
  created_at timestamptz NOT NULL,
  CHECK ((org_id IS NOT NULL) = (kind IS NOT DISTINCT FROM 'employee')),
  UNIQUE (org_id, id),
  CONSTRAINT people_employee_number_key UNIQUE (org_id, employee_number),
  FOREIGN KEY (org_id, manager_id) REFERENCES people (org_id, id) ON DELETE SET NULL (manager_id)
);
CREATE INDEX people_list_index ON people (org_id, active, sort_name, id);
CREATE INDEX people_search_index ON people USING gin (search_text gin_trgm_ops);
CREATE INDEX people_manager_index ON people (manager_id, sort_name, id);
CREATE INDEX people_admin_index ON people (org_id) WHERE active AND 'admin' = ANY (roles);

-- The deactivations that have ended. people.deactivated_at holds the current one.
CREATE TABLE inactive_periods (
  org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  person_id uuid NOT NULL,
  deactivated_at timestamptz NOT NULL,
  reactivated_at timestamptz NOT NULL,
  FOREIGN KEY (org_id, person_id) REFERENCES people (org_id, id) ON DELETE CASCADE
);
CREATE INDEX inactive_periods_person_index ON inactive_periods (org_id, person_id);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  person_id uuid NOT NULL REFERENCES people ON DELETE CASCADE,
  device_id text,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_person_index ON sessions (person_id);

CREATE TABLE invitations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  email text NOT NULL,
  name text NOT NULL,
  sort_name text GENERATED ALWAYS AS (fold_text(name)) STORED,
  roles text[] NOT NULL,
  employee_number text,
  manager_id uuid,
  -- Set instead of manager_id while the manager has not accepted their own invitation.
  manager_invitation_id uuid REFERENCES invitations ON DELETE SET NULL,
  language text NOT NULL,
  sent_at timestamptz NOT NULL,
  CONSTRAINT invitations_email_key UNIQUE (email, org_id),
  CONSTRAINT invitations_employee_number_key UNIQUE (org_id, employee_number),
  FOREIGN KEY (org_id, manager_id) REFERENCES people (org_id, id) ON DELETE SET NULL (manager_id)
);
CREATE INDEX invitations_list_index ON invitations (org_id, sort_name, id);
CREATE INDEX invitations_manager_index ON invitations (manager_id);
CREATE INDEX invitations_manager_invitation_index ON invitations (manager_invitation_id);

ALTER TABLE people ADD manager_invitation_id uuid REFERENCES invitations ON DELETE SET NULL;
CREATE INDEX people_manager_invitation_index ON people (manager_invitation_id)
  WHERE manager_invitation_id IS NOT NULL;

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  person_id uuid NOT NULL REFERENCES people ON DELETE CASCADE,
  kind text NOT NULL,
  category text NOT NULL,
  -- {[language]: {title, body}}
  texts jsonb NOT NULL,
  target jsonb,
  -- The people whom texts names or quotes. Deleting one of them deletes the notification.
  mentioned_person_ids uuid[] NOT NULL,
  created_at timestamptz NOT NULL,
  delivered_at timestamptz,
  read_at timestamptz
);
CREATE INDEX notifications_list_index ON notifications (person_id, sequence_number);
CREATE INDEX notifications_unread_index ON notifications (person_id) WHERE read_at IS NULL;
CREATE INDEX notifications_mention_index ON notifications USING gin (mentioned_person_ids);
CREATE INDEX notifications_retention_index ON notifications USING brin (created_at);

CREATE TABLE audit_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  action text NOT NULL,
  -- {[language]: text}; holds no personal data.
  descriptions jsonb NOT NULL,
  actor_kind text NOT NULL CHECK (actor_kind IN ('person', 'api_key', 'system')),
  actor_id uuid REFERENCES people ON DELETE SET NULL,
  subject_person_id uuid REFERENCES people ON DELETE SET NULL,
  -- Identifies an invitee, who may have no account.
  subject_email text,
  comment text,
  search_text text GENERATED ALWAYS AS (
    fold_text(
      (descriptions ->> 'en') || ' ' || (descriptions ->> 'es') || ' '
        || coalesce(subject_email, '') || ' ' || coalesce(comment, '')
    )
  ) STORED,
  at timestamptz NOT NULL
);
CREATE INDEX audit_events_list_index ON audit_events (org_id, at, sequence_number);
CREATE INDEX audit_events_search_index ON audit_events USING gin (search_text gin_trgm_ops);
CREATE INDEX audit_events_actor_index ON audit_events (actor_id);
CREATE INDEX audit_events_subject_index ON audit_events (subject_person_id);
CREATE INDEX audit_events_email_index ON audit_events (subject_email) WHERE subject_email IS NOT NULL;

CREATE TABLE idempotency_keys (
  -- The id of a person or kiosk.
  caller_id uuid NOT NULL,
  key text NOT NULL,
  org_id uuid,
  route_hash bytea NOT NULL,
  -- Encrypted JSON; null after it has been cleared.
  outcome bytea,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (caller_id, key)
);
CREATE INDEX idempotency_keys_retention_index ON idempotency_keys USING brin (created_at);

-- The layout that rate-limiter-flexible requires.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- The layout that @socket.io/postgres-adapter requires.
CREATE TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);

-- One row, which identifies the APP_SECRET that this database's data is encrypted with.
CREATE TABLE app_secret_fingerprint (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  fingerprint bytea NOT NULL
);
