-- Up Migration

CREATE TABLE categories (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  slug text NOT NULL UNIQUE CHECK (slug ~ '^[a-z0-9]+(-[a-z0-9]+)*$'),
  name text NOT NULL CHECK (name <> ''),
  kind text NOT NULL CHECK (kind IN (
    'hotel', 'restaurant', 'guesthouse', 'taxi', 'pharmacy', 'company', 'sight'
  )),
  reviews_enabled boolean NOT NULL DEFAULT false,
  sort int NOT NULL DEFAULT 0,
  updated_at timestamptz(3) NOT NULL DEFAULT now()
);

INSERT INTO categories (slug, kind, name, reviews_enabled, sort) VALUES
  ('hotel', 'hotel', 'Hotels', true, 1),
  ('restaurant', 'restaurant', 'Restaurants', true, 2),
  ('guesthouse', 'guesthouse', 'Guesthouses & motels', true, 3),
  ('taxi', 'taxi', 'Taxis', false, 4),
  ('pharmacy', 'pharmacy', 'Pharmacies', false, 5),
  ('company', 'company', 'Companies', false, 6),
  ('sight', 'sight', 'Sightseeing', true, 7);

CREATE TABLE places (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  category_id uuid NOT NULL REFERENCES categories,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 80),
  description text NOT NULL DEFAULT '',
  address text NOT NULL DEFAULT '',
  landmark text,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  phone text CHECK (phone ~ '^\+?[0-9]+$'),
  website text CHECK (website ~ '^https?://'),
  hours jsonb CHECK (jsonb_typeof(hours) = 'object'),
  photos text[] NOT NULL DEFAULT '{}' CHECK (cardinality(photos) <= 10),
  status text NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'pending', 'published', 'hidden')),
  -- Maintained by the triggers on reviews.
  rating_avg numeric(2, 1) NOT NULL DEFAULT 0 CHECK (rating_avg BETWEEN 0 AND 5),
  rating_count int NOT NULL DEFAULT 0 CHECK (rating_count >= 0),
  -- Folded in JavaScript, as PostgreSQL's lower() depends on its locale.
  name_folded text NOT NULL,
  description_folded text NOT NULL DEFAULT '',
  updated_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON places (category_id, status);
-- Cached ratings are sharded by the first character of the id.
CREATE INDEX ON places (category_id, left(id::text, 1));

CREATE TABLE duty_shifts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  pharmacy_place_id uuid NOT NULL REFERENCES places ON DELETE CASCADE,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL,
  note text,
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  CONSTRAINT duty_shifts_end_after_start CHECK (ends_at > starts_at),
  CONSTRAINT duty_shifts_do_not_overlap EXCLUDE USING gist (
    pharmacy_place_id WITH =, tstzrange(starts_at, ends_at, '[)') WITH &&
  )
);
CREATE INDEX ON duty_shifts (ends_at);

CREATE TRIGGER announce AFTER INSERT OR UPDATE OR DELETE ON categories
  FOR EACH ROW EXECUTE FUNCTION announce_change();
CREATE TRIGGER announce AFTER INSERT OR UPDATE OR DELETE ON places
  FOR EACH ROW EXECUTE FUNCTION announce_change('id', 'category_id');
CREATE TRIGGER announce AFTER INSERT OR UPDATE OR DELETE ON duty_shifts
  FOR EACH ROW EXECUTE FUNCTION announce_change();

-- Emits 'place_details.category_id:<id>' unless only the rating changed, so
-- that a review does not invalidate the other columns of a category's cards.
-- Always emits 'place_ratings:<category id>:<first character of the place id>'.
CREATE FUNCTION announce_place_details() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  rating_columns text[] := '{rating_avg, rating_count}';
  is_rating_only boolean := TG_OP = 'UPDATE'
    AND to_jsonb(OLD) - rating_columns = to_jsonb(NEW) - rating_columns;
  id_prefix text := left(coalesce(NEW.id, OLD.id)::text, 1);
  category_id uuid;
BEGIN
  FOREACH category_id IN ARRAY ARRAY[OLD.category_id, NEW.category_id] LOOP
    CONTINUE WHEN category_id IS NULL;
    PERFORM pg_notify('changes', format('place_ratings:%s:%s', category_id, id_prefix));
    CONTINUE WHEN is_rating_only;
    PERFORM pg_notify('changes', 'place_details.category_id:' || category_id);
  END LOOP;
  RETURN NULL;
END $$;

CREATE TRIGGER announce_details AFTER INSERT OR UPDATE OR DELETE ON places
  FOR EACH ROW EXECUTE FUNCTION announce_place_details();
