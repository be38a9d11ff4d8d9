-- Up Migration

CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Sends cache invalidation tags to every server process: the table's name and,
-- for each column in the trigger's arguments, 'table.column:value' of the old
-- and the new row.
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

CREATE TRIGGER announce AFTER DELETE ON images
  FOR EACH ROW EXECUTE FUNCTION announce_change('id');
