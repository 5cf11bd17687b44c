-- Up Migration

CREATE TABLE api_keys (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  name text NOT NULL,
  scopes text[] NOT NULL,
  token_hash bytea NOT NULL UNIQUE,
  token_suffix text NOT NULL,
  -- The language of the invitations that the key sends.
  language text NOT NULL,
  created_at timestamptz NOT NULL,
  last_used_at timestamptz
);
CREATE INDEX api_keys_list_index ON api_keys (org_id, created_at, id);

CREATE TABLE webhooks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  url text NOT NULL,
  event_types text[] NOT NULL,
  encrypted_secret bytea NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX webhooks_list_index ON webhooks (org_id, created_at, id);

CREATE TABLE webhook_deliveries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  webhook_id uuid NOT NULL REFERENCES webhooks ON DELETE CASCADE,
  event_type text NOT NULL,
  -- The request body. It is cleared when the delivery ends, as it holds personal data.
  payload text,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'delivered', 'failed')),
  attempt_count integer NOT NULL DEFAULT 0,
  response_status integer,
  failure_reason text,
  created_at timestamptz NOT NULL,
  last_attempt_at timestamptz,
  CHECK ((status = 'pending') = (payload IS NOT NULL))
);
CREATE INDEX webhook_deliveries_list_index ON webhook_deliveries (webhook_id, sequence_number);
CREATE INDEX webhook_deliveries_pending_index ON webhook_deliveries (id) WHERE status = 'pending';
CREATE INDEX webhook_deliveries_retention_index ON webhook_deliveries USING brin (created_at);
