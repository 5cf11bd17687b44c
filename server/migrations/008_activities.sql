-- Up Migration

CREATE TABLE activities (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  person_id uuid NOT NULL,
  site_id uuid NOT NULL,
  title text NOT NULL CHECK (length(title) <= 80),
  note text CHECK (length(note) <= 500),
  has_photo boolean NOT NULL DEFAULT false,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  -- The site's local date of `at`.
  date date NOT NULL,
  at timestamptz NOT NULL,
  -- The device's time of capture, for an activity that was queued. No rule reads it.
  recorded_offline_at timestamptz,
  FOREIGN KEY (org_id, person_id) REFERENCES people (org_id, id) ON DELETE CASCADE,
  FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id)
);
CREATE INDEX activities_list_index ON activities (person_id, at, sequence_number);
CREATE INDEX activities_organisation_index ON activities (org_id, date);
CREATE INDEX activities_site_index ON activities (site_id);

-- Encrypted JPEGs without metadata.
CREATE TABLE activity_photos (
  activity_id uuid PRIMARY KEY REFERENCES activities ON DELETE CASCADE,
  photo bytea NOT NULL,
  thumbnail bytea NOT NULL
);
