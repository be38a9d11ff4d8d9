-- Up Migration

-- The geocoder's data. A row is a door, a street segment (no door) or the centre
-- of a village or neighbourhood (no street). Names are normalized search keys.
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
  -- Points along a segment, used to separate streets with the same name.
  course jsonb,
  PRIMARY KEY (street, street_type, neighbourhood, door, lat, lng)
);
