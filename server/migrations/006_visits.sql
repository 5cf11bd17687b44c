-- Up Migration

-- A visitor's current ID. A new submission replaces the row, with its scans and reviews.
CREATE TABLE gov_ids (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  person_id uuid NOT NULL UNIQUE REFERENCES people ON DELETE CASCADE,
  id_type text NOT NULL,
  number_masked text NOT NULL,
  number_hash bytea NOT NULL,
  -- {expiryDate}
  extracted jsonb NOT NULL,
  -- {numberMatches, nameMatches, portraitMatches}
  checks jsonb NOT NULL,
  -- pending: the face or name changed after the check, so a new scan is needed.
  status text NOT NULL CHECK (status IN ('pending', 'verified', 'manual_review', 'failed')),
  reason text,
  submitted_at timestamptz NOT NULL
);

-- Only a manual_review ID has scans.
CREATE TABLE gov_id_scans (
  gov_id_id uuid NOT NULL REFERENCES gov_ids ON DELETE CASCADE,
  side_number smallint NOT NULL,
  -- Encrypted JPEG.
  image bytea NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (gov_id_id, side_number)
);
CREATE INDEX gov_id_scans_expiry_index ON gov_id_scans (expires_at);

CREATE TABLE gov_id_reviews (
  gov_id_id uuid NOT NULL REFERENCES gov_ids ON DELETE CASCADE,
  org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  opened_at timestamptz NOT NULL,
  decision text CHECK (decision IN ('verified', 'failed')),
  -- Typed by the reviewer when the scan's expiry date could not be read.
  expiry_date date,
  comment text,
  reviewer_id uuid,
  decided_at timestamptz,
  PRIMARY KEY (gov_id_id, org_id),
  CHECK ((decision IS NULL) = (decided_at IS NULL)),
  FOREIGN KEY (org_id, reviewer_id) REFERENCES people (org_id, id) ON DELETE SET NULL (reviewer_id)
);
CREATE INDEX gov_id_reviews_open_index ON gov_id_reviews (org_id, opened_at, gov_id_id)
  WHERE decision IS NULL;
CREATE INDEX gov_id_reviews_reviewer_index ON gov_id_reviews (org_id, reviewer_id);

CREATE TABLE visits (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  visitor_id uuid REFERENCES people ON DELETE SET NULL,
  host_id uuid,
  site_id uuid NOT NULL,
  start_at timestamptz NOT NULL,
  end_at timestamptz NOT NULL,
  -- Null after the visitor's deletion.
  purpose text,
  status text NOT NULL DEFAULT 'pending' CHECK (
    status IN ('pending', 'approved', 'rejected', 'cancelled', 'checked_in', 'completed', 'expired')
  ),
  level smallint NOT NULL DEFAULT 1,
  -- Null when a change of identity after check-in has revoked the QR code.
  qr_token text,
  -- The number_hash of the ID with which the visit was last approved.
  approved_number_hash bytea,
  reschedule_count smallint NOT NULL DEFAULT 0 CHECK (reschedule_count <= 2),
  cancel_reason text,
  checked_in_at timestamptz,
  checked_out_at timestamptz,
  created_at timestamptz NOT NULL,
  UNIQUE (org_id, id),
  CHECK (end_at > start_at AND end_at - start_at <= interval '24 hours'),
  CHECK (checked_out_at IS NULL OR checked_in_at IS NOT NULL),
  FOREIGN KEY (org_id, host_id) REFERENCES people (org_id, id) ON DELETE SET NULL (host_id),
  FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id)
);
CREATE INDEX visits_organisation_index ON visits (org_id, start_at, id);
CREATE INDEX visits_visitor_index ON visits (visitor_id, start_at, id);
CREATE INDEX visits_host_index ON visits (host_id, start_at, id);
CREATE INDEX visits_site_index ON visits (site_id, start_at, id);
CREATE INDEX visits_open_index ON visits (end_at)
  WHERE status IN ('pending', 'approved', 'checked_in');
CREATE INDEX visits_on_site_index ON visits (org_id, end_at)
  WHERE checked_in_at IS NOT NULL AND checked_out_at IS NULL;

-- After the visitor's deletion, only number_hash identifies whom a block stops.
CREATE TABLE visitor_blocks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  visitor_id uuid REFERENCES people ON DELETE SET NULL,
  number_hash bytea,
  reason text,
  created_at timestamptz NOT NULL,
  CONSTRAINT visitor_blocks_visitor_key UNIQUE (visitor_id, org_id)
);
CREATE INDEX visitor_blocks_number_index ON visitor_blocks (org_id, number_hash);
CREATE INDEX visitor_blocks_list_index ON visitor_blocks (org_id, created_at, id);
