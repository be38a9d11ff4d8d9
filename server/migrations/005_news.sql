-- Up Migration

CREATE TABLE authors (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL CHECK (name <> ''),
  -- The subjects that the author covers, such as 'History and crafts'.
  beat text,
  bio text NOT NULL DEFAULT '',
  photo_url text,
  updated_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE articles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  type text NOT NULL DEFAULT 'news' CHECK (type IN ('news', 'story')),
  title text NOT NULL CHECK (title <> ''),
  body text NOT NULL DEFAULT '',
  cover_url text,
  author_id uuid NOT NULL REFERENCES authors,
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'published')),
  published_at timestamptz(3),
  -- The last change to the title, body or cover while the article was public.
  revised_at timestamptz(3),
  notify_readers boolean NOT NULL DEFAULT false,
  notified_at timestamptz(3),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  -- Derived from title and body on write. body_text has no Markdown syntax.
  excerpt text NOT NULL DEFAULT '',
  reading_minutes int NOT NULL DEFAULT 1,
  body_image_urls text[] NOT NULL DEFAULT '{}',
  body_text text NOT NULL DEFAULT '',
  title_folded text NOT NULL,
  body_folded text NOT NULL DEFAULT '',
  CONSTRAINT articles_published_have_date
    CHECK (status = 'draft' OR published_at IS NOT NULL)
);
CREATE INDEX ON articles (published_at, id) WHERE status = 'published';
CREATE INDEX ON articles (type, published_at, id) WHERE status = 'published';
CREATE INDEX ON articles (author_id, published_at, id) INCLUDE (status, type);
CREATE INDEX ON articles (updated_at, id);
CREATE INDEX ON articles (published_at)
  WHERE notify_readers AND notified_at IS NULL;

-- Has no announce trigger, because its article is updated with every change.
CREATE TABLE article_places (
  article_id uuid NOT NULL REFERENCES articles ON DELETE CASCADE,
  place_id uuid NOT NULL REFERENCES places ON DELETE CASCADE,
  sort int NOT NULL DEFAULT 0,
  PRIMARY KEY (article_id, place_id)
);
CREATE INDEX ON article_places (place_id);

CREATE TRIGGER announce AFTER INSERT OR UPDATE OR DELETE ON authors
  FOR EACH ROW EXECUTE FUNCTION announce_change();
CREATE TRIGGER announce AFTER INSERT OR UPDATE OR DELETE ON articles
  FOR EACH ROW EXECUTE FUNCTION announce_change();
