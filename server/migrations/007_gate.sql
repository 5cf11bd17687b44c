-- Up Migration

CREATE TABLE kiosks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  site_id uuid NOT NULL,
  name text NOT NULL,
  camera_type text NOT NULL CHECK (camera_type IN ('phone', 'webcam')),
  pairing_code_hash bytea UNIQUE,
  pairing_code_expires_at timestamptz,
  token_hash bytea UNIQUE,
  device_id text,
  paired_at timestamptz,
  last_seen_at timestamptz,
  revoked_at timestamptz,
  -- A removed kiosk is archived if gate events name it.
  archived_at timestamptz,
  created_at timestamptz NOT NULL,
  UNIQUE (org_id, id),
  CHECK ((pairing_code_hash IS NULL) = (pairing_code_expires_at IS NULL)),
  CHECK (token_hash IS NULL OR (revoked_at IS NULL AND archived_at IS NULL)),
  FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id)
);
CREATE INDEX kiosks_list_index ON kiosks (org_id, name, id) WHERE archived_at IS NULL;
CREATE INDEX kiosks_site_index ON kiosks (site_id);

CREATE TABLE gate_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders the events of one instant.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  site_id uuid NOT NULL,
  -- Null for an unreadable QR code, or one of another organisation.
  visit_id uuid,
  -- Null for an admin's manual check-in.
  kiosk_id uuid,
  -- Null when the check ended before the face was compared.
  face_match boolean,
  temp_c numeric(3, 1),
  temperature_source text CHECK (temperature_source IN ('bluetooth', 'manual')),
  result text NOT NULL CHECK (result IN ('allowed', 'denied')),
  reason text,
  override_by uuid,
  override_comment text,
  at timestamptz NOT NULL,
  CHECK (result = 'allowed' OR reason IS NOT NULL),
  CHECK ((temp_c IS NULL) = (temperature_source IS NULL)),
  FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id),
  FOREIGN KEY (org_id, visit_id) REFERENCES visits (org_id, id),
  FOREIGN KEY (org_id, kiosk_id) REFERENCES kiosks (org_id, id),
  FOREIGN KEY (org_id, override_by) REFERENCES people (org_id, id) ON DELETE SET NULL (override_by)
);
CREATE INDEX gate_events_log_index ON gate_events (org_id, at, sequence_number);
CREATE INDEX gate_events_site_index ON gate_events (site_id, at, sequence_number);
CREATE INDEX gate_events_reason_index ON gate_events (org_id, reason, at, sequence_number);
CREATE INDEX gate_events_denied_index ON gate_events (org_id, at, sequence_number)
  WHERE result = 'denied';
CREATE INDEX gate_events_visit_index ON gate_events (visit_id);
CREATE INDEX gate_events_kiosk_index ON gate_events (kiosk_id);
CREATE INDEX gate_events_override_index ON gate_events (override_by) WHERE override_by IS NOT NULL;
