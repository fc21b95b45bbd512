-- Up Migration

CREATE DOMAIN complaint_status AS text CHECK (VALUE IN ('sent', 'in_review', 'answered', 'closed'));

CREATE TABLE complaints (
  -- The phone's idempotency key.
  local_id uuid PRIMARY KEY,
  remote_id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  reference text NOT NULL UNIQUE,
  revision integer NOT NULL CHECK (revision >= 0),
  road_id record_id NOT NULL REFERENCES roads,
  km_marker km_marker,
  category text NOT NULL
    CHECK (category IN ('road_damage', 'fare_payment', 'rest_area', 'staff_service', 'safety', 'other')),
  description text NOT NULL CHECK (char_length(description) BETWEEN 20 AND 1000),
  contact_phone text,
  status complaint_status NOT NULL DEFAULT 'sent',
  reply text,
  created_at timestamptz NOT NULL DEFAULT now(),
  amended_at timestamptz,
  updated_at timestamptz NOT NULL DEFAULT now(),
  -- Incremented by every amendment and staff move, for optimistic locking in the inbox.
  version integer NOT NULL DEFAULT 1,
  CHECK (status <> 'answered' OR reply IS NOT NULL)
);
CREATE INDEX ON complaints (status, created_at);
CREATE INDEX ON complaints (road_id);

CREATE TABLE complaint_history (
  local_id uuid REFERENCES complaints ON DELETE CASCADE,
  status complaint_status,
  at timestamptz NOT NULL DEFAULT clock_timestamp(),
  PRIMARY KEY (local_id, status)
);

CREATE TABLE complaint_photos (
  local_id uuid REFERENCES complaints ON DELETE CASCADE,
  photo_index smallint CHECK (photo_index BETWEEN 0 AND 2),
  jpeg bytea NOT NULL,
  PRIMARY KEY (local_id, photo_index)
);
-- JPEG data does not compress further.
ALTER TABLE complaint_photos ALTER COLUMN jpeg SET STORAGE EXTERNAL;

-- All that remains of a withdrawn or purged complaint is its localId,
-- so that a late repeat of the POST cannot store it again.
CREATE TABLE complaint_tombstones (
  id uuid PRIMARY KEY,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON complaint_tombstones (created_at);

-- Request counters that all instances share. Losing them in a crash is harmless.
CREATE UNLOGGED TABLE request_counters (
  key text PRIMARY KEY,
  request_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);
