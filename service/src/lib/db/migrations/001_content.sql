-- Up Migration

-- Keys use the "C" collation so that every server sorts them alike and so prepares identical bodies.
CREATE DOMAIN record_id AS text COLLATE "C" CHECK (char_length(VALUE) BETWEEN 1 AND 100);
CREATE DOMAIN km_marker AS double precision CHECK (VALUE BETWEEN 0 AND 3000);
CREATE DOMAIN latitude AS double precision CHECK (VALUE BETWEEN -90 AND 90);
CREATE DOMAIN longitude AS double precision CHECK (VALUE BETWEEN -180 AND 180);
CREATE DOMAIN direction AS text CHECK (VALUE IN ('A', 'B', 'both'));

CREATE TABLE operators (
  id record_id PRIMARY KEY,
  name text NOT NULL,
  call_centre text NOT NULL,
  complaints_enabled boolean NOT NULL
);

CREATE TABLE roads (
  id record_id PRIMARY KEY,
  name text NOT NULL,
  operator_id record_id NOT NULL REFERENCES operators,
  length_km double precision NOT NULL CHECK (length_km >= 0),
  status text NOT NULL CHECK (status IN ('operating', 'partial', 'construction')),
  geometry json NOT NULL CHECK (geometry ->> 'type' = 'LineString'),
  updated_at timestamptz NOT NULL,
  network text,
  aliases text[],
  time_zone text CHECK (time_zone IN ('WIB', 'WITA', 'WIT')),
  km_start km_marker,
  km_end km_marker,
  km_breaks json,
  towards_a text,
  towards_b text,
  fare_group text,
  surveyed boolean
);
CREATE INDEX ON roads (operator_id);

CREATE TABLE gates (
  id record_id PRIMARY KEY,
  road_id record_id NOT NULL REFERENCES roads,
  name text NOT NULL,
  km_marker km_marker NOT NULL,
  lat latitude,
  lng longitude,
  system text NOT NULL CHECK (system IN ('open', 'closed')),
  placement text CHECK (placement IN ('mainline', 'ramp', 'junction')),
  aliases text[],
  city text
);
CREATE INDEX ON gates (road_id);

CREATE TABLE gate_links (
  gate_id record_id REFERENCES gates ON DELETE CASCADE,
  list_index integer,
  linked_gate_id record_id NOT NULL REFERENCES gates DEFERRABLE INITIALLY DEFERRED,
  PRIMARY KEY (gate_id, list_index)
);
CREATE INDEX ON gate_links (linked_gate_id);

CREATE TABLE tariffs (
  road_id record_id REFERENCES roads,
  from_gate_id record_id REFERENCES gates,
  to_gate_id record_id REFERENCES gates,
  effective_from date,
  class text COLLATE "C" CHECK (class IN ('I', 'II', 'III', 'IV', 'V')),
  amount_idr integer NOT NULL CHECK (amount_idr >= 0),
  approximate boolean,
  PRIMARY KEY (road_id, from_gate_id, to_gate_id, effective_from, class)
);
CREATE INDEX ON tariffs (from_gate_id);
CREATE INDEX ON tariffs (to_gate_id);

CREATE TABLE rest_areas (
  id record_id PRIMARY KEY,
  road_id record_id NOT NULL REFERENCES roads,
  name text NOT NULL,
  km_marker km_marker NOT NULL,
  direction direction NOT NULL,
  lat latitude NOT NULL,
  lng longitude NOT NULL,
  facilities text[] NOT NULL,
  type text NOT NULL CHECK (type IN ('A', 'B', 'C', 'unknown')),
  facilities_complete boolean
);
CREATE INDEX ON rest_areas (road_id);

CREATE TABLE call_centres (
  id record_id PRIMARY KEY,
  operator_id record_id NOT NULL REFERENCES operators,
  label text NOT NULL,
  number text NOT NULL
);

CREATE TABLE call_centre_roads (
  call_centre_id record_id REFERENCES call_centres ON DELETE CASCADE,
  list_index integer,
  road_id record_id NOT NULL REFERENCES roads,
  PRIMARY KEY (call_centre_id, list_index)
);

CREATE TABLE related_apps (
  id record_id PRIMARY KEY,
  name text NOT NULL,
  description text NOT NULL,
  operator_id record_id NOT NULL REFERENCES operators,
  store_url_android text NOT NULL,
  store_url_ios text NOT NULL
);

CREATE TABLE live_items (
  id record_id PRIMARY KEY,
  road_id record_id NOT NULL REFERENCES roads,
  km_from km_marker NOT NULL,
  km_to km_marker NOT NULL,
  kind text NOT NULL CHECK (kind IN ('congestion', 'accident', 'roadworks', 'contraflow', 'flooding', 'closure')),
  text text NOT NULL,
  severity text NOT NULL CHECK (severity IN ('info', 'warning', 'closure')),
  posted_at timestamptz NOT NULL,
  expires_at timestamptz,
  direction direction
);
CREATE INDEX ON live_items (road_id);

CREATE TABLE news (
  id record_id PRIMARY KEY,
  title text NOT NULL,
  summary text NOT NULL,
  image_url text NOT NULL,
  url text NOT NULL,
  published_at timestamptz NOT NULL
);

CREATE TABLE forecasts (
  road_id record_id REFERENCES roads,
  segment text COLLATE "C",
  time timestamptz,
  condition text NOT NULL CHECK (condition IN ('clear', 'cloudy', 'rain', 'heavy_rain', 'storm', 'fog')),
  temp_c double precision NOT NULL,
  rain_prob integer CHECK (rain_prob BETWEEN 0 AND 100),
  source text,
  km_marker km_marker,
  PRIMARY KEY (road_id, segment, time)
);

-- A publish replaces the revision of each kind that it changed. Revisions are random, not counted,
-- so that a restored backup never reuses one for different content.
CREATE TABLE content_revisions (
  kind text PRIMARY KEY,
  revision uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO content_revisions (kind)
VALUES ('operators'), ('roads'), ('gates'), ('tariffs'), ('restAreas'), ('callCentres'), ('relatedApps'),
  ('liveItems'), ('news'), ('forecasts');

-- operator_id has no foreign key, because entries outlive their operator.
CREATE TABLE change_log (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  at timestamptz NOT NULL DEFAULT now(),
  actor text NOT NULL,
  subject text NOT NULL,
  action text NOT NULL CHECK (action IN ('added', 'changed', 'removed')),
  operator_id record_id,
  record_keys text[] NOT NULL,
  record_count integer GENERATED ALWAYS AS (cardinality(record_keys)) STORED,
  changes json NOT NULL
);
CREATE INDEX ON change_log (operator_id, id);
