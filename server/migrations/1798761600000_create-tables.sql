-- Up Migration

-- The API's time format, which JavaScript's toISOString also produces.
CREATE FUNCTION to_iso_string(value timestamptz) RETURNS text
  LANGUAGE sql STABLE
  RETURN to_char(value AT TIME ZONE INTERVAL '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- A time-ordered UUID (RFC 9562): 48 bits of Unix milliseconds, the version
-- digit 7, and the random tail of a version 4 UUID.
CREATE FUNCTION generate_uuid_v7() RETURNS uuid
  LANGUAGE sql VOLATILE
  RETURN (
    lpad(to_hex((date_part('epoch', now()) * 1000)::bigint), 12, '0')
    || '7' || substr(gen_random_uuid()::text, 16)
  )::uuid;

CREATE TABLE users (
  id uuid PRIMARY KEY,
  secret_hash bytea NOT NULL UNIQUE,
  token_hash bytea NOT NULL UNIQUE,
  language text NOT NULL,
  created_at timestamptz(3) NOT NULL
);

-- Keyed by the install secret, so that deleting the account does not lift a ban.
CREATE TABLE bans (
  secret_hash bytea PRIMARY KEY,
  created_at timestamptz(3) NOT NULL
);

CREATE TABLE entitlements (
  purchase_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  platform text NOT NULL,
  receipt text NOT NULL,
  signed_at timestamptz(3) NOT NULL
);
CREATE INDEX entitlements_by_user ON entitlements (user_id);

-- Outlives the account, so that a receipt signed before a refund stays void.
CREATE TABLE revoked_purchases (
  purchase_hash bytea PRIMARY KEY,
  revoked_at timestamptz(3) NOT NULL
);

-- A photo is served until expires_at. Its row is deleted only after its files,
-- so a crash never leaves a file that no row names.
CREATE TABLE photos (
  id uuid PRIMARY KEY,
  owner_id uuid REFERENCES users ON DELETE SET NULL,
  is_attached boolean NOT NULL DEFAULT false,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX photos_by_owner ON photos (owner_id);
CREATE INDEX photos_by_expiry ON photos (expires_at);

-- In both item tables, a deleted item keeps its row with its text erased, so
-- that a repeated POST with its id cannot create it again.
CREATE TABLE found_items (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  photo_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  status text NOT NULL DEFAULT 'waiting'
    CHECK (status IN ('waiting', 'returned', 'removed', 'deleted')),
  mosque_id text NOT NULL,
  doorway_id text NOT NULL,
  category text NOT NULL,
  colour text NOT NULL,
  note text NOT NULL
);
CREATE INDEX found_items_by_owner ON found_items (owner_id, created_at, id);
CREATE INDEX found_items_by_time ON found_items (created_at, id)
  WHERE status IN ('waiting', 'returned');
CREATE INDEX found_items_by_mosque ON found_items (mosque_id, created_at, id)
  WHERE status = 'waiting';
CREATE INDEX found_items_by_doorway ON found_items (doorway_id, created_at, id)
  WHERE status = 'waiting';
CREATE INDEX found_items_by_category ON found_items (category, created_at, id)
  WHERE status = 'waiting';

CREATE TABLE lost_items (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  lost_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL,
  closes_at timestamptz(3) NOT NULL,
  status text NOT NULL DEFAULT 'open'
    CHECK (status IN ('open', 'found', 'closed', 'deleted')),
  mosque_id text NOT NULL,
  doorway_id text,
  category text NOT NULL,
  colour text NOT NULL,
  description text NOT NULL
);
CREATE INDEX lost_items_by_owner ON lost_items (owner_id, created_at, id);
CREATE INDEX lost_items_by_category ON lost_items (mosque_id, category)
  WHERE status = 'open';

-- One row per current match, so this table has millions of rows. The alerts of
-- one found post are neighbours in the first two indexes, which leaves
-- alerts_by_lost_item as the only index that the post writes at random.
CREATE TABLE alerts (
  id uuid PRIMARY KEY DEFAULT generate_uuid_v7(),
  found_item_id uuid NOT NULL REFERENCES found_items ON DELETE CASCADE,
  lost_item_id uuid NOT NULL REFERENCES lost_items ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  points smallint NOT NULL,
  seen boolean NOT NULL DEFAULT false,
  UNIQUE (found_item_id, lost_item_id)
);
CREATE INDEX alerts_by_lost_item ON alerts (lost_item_id, created_at, id)
  INCLUDE (found_item_id, points, seen);

CREATE TABLE reports (
  reporter_id uuid REFERENCES users ON DELETE CASCADE,
  found_item_id uuid REFERENCES found_items ON DELETE CASCADE,
  reason text NOT NULL,
  is_dismissed boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (reporter_id, found_item_id)
);
CREATE INDEX reports_by_found_item ON reports (found_item_id);

CREATE TABLE blocks (
  blocker_id uuid REFERENCES users ON DELETE CASCADE,
  blocked_id uuid REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX blocks_by_blocked ON blocks (blocked_id);

-- The columns are those of rate-limiter-flexible. The table is unlogged because
-- losing the counters in a crash is harmless.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
