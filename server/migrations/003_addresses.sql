-- Up Migration

-- What the geocoder searches. A row is a door, a stretch of street (no door) or
-- the middle of a village or neighbourhood (no street). Names are search keys.
CREATE TABLE addresses (
  street text NOT NULL,
  street_type text NOT NULL,
  neighbourhood text NOT NULL,
  door text NOT NULL,
  -- The names as written in the source, if it had them in their own fields.
  street_name text,
  neighbourhood_name text,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  -- Points along a stretch, which tell one long street from two of one name.
  course jsonb,
  PRIMARY KEY (street, street_type, neighbourhood, door, lat, lng)
);
