-- Up Migration

CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Tells every server process what changed, so that it drops the replies built
-- from it. The tags are the table's name and, for each column given as an
-- argument, 'table.column:value' of the old and the new row.
CREATE FUNCTION announce_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  field text;
  version jsonb;
BEGIN
  PERFORM pg_notify('changes', TG_TABLE_NAME);
  FOREACH field IN ARRAY coalesce(TG_ARGV, '{}') LOOP
    CONTINUE WHEN TG_OP = 'INSERT' AND field = 'id';
    FOREACH version IN ARRAY ARRAY[to_jsonb(OLD), to_jsonb(NEW)] LOOP
      CONTINUE WHEN version ->> field IS NULL;
      PERFORM pg_notify(
        'changes', format('%s.%s:%s', TG_TABLE_NAME, field, version ->> field)
      );
    END LOOP;
  END LOOP;
  RETURN NULL;
END $$;

CREATE TABLE images (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  width int NOT NULL,
  height int NOT NULL,
  -- An avatar is deleted when it is replaced. Other images are never deleted.
  is_avatar boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE image_files (
  image_id uuid NOT NULL REFERENCES images ON DELETE CASCADE,
  size text NOT NULL,
  jpeg bytea NOT NULL,
  PRIMARY KEY (image_id, size)
);
ALTER TABLE image_files ALTER jpeg SET STORAGE EXTERNAL;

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
  rating_avg numeric(2, 1) NOT NULL DEFAULT 0 CHECK (rating_avg BETWEEN 0 AND 5),
  rating_count int NOT NULL DEFAULT 0 CHECK (rating_count >= 0),
  -- Folded in JavaScript, as PostgreSQL's lower() depends on its locale.
  name_folded text NOT NULL,
  description_folded text NOT NULL DEFAULT '',
  updated_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON places (category_id, status);

CREATE TABLE duty_shifts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  pharmacy_place_id uuid NOT NULL REFERENCES places ON DELETE CASCADE,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL,
  note text,
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  CONSTRAINT shift_ends_after_start CHECK (ends_at > starts_at),
  CONSTRAINT shifts_do_not_overlap EXCLUDE USING gist (
    pharmacy_place_id WITH =, tstzrange(starts_at, ends_at, '[)') WITH &&
  )
);
CREATE INDEX ON duty_shifts (ends_at);

CREATE TRIGGER announce AFTER DELETE ON images
  FOR EACH ROW EXECUTE FUNCTION announce_change('id');
CREATE TRIGGER announce AFTER INSERT OR UPDATE OR DELETE ON categories
  FOR EACH ROW EXECUTE FUNCTION announce_change();
CREATE TRIGGER announce AFTER INSERT OR UPDATE OR DELETE ON places
  FOR EACH ROW EXECUTE FUNCTION announce_change('id', 'category_id');
CREATE TRIGGER announce AFTER INSERT OR UPDATE OR DELETE ON duty_shifts
  FOR EACH ROW EXECUTE FUNCTION announce_change();
