-- Up Migration

-- Must agree with SEPARATORS in domain/search.js. The length is preserved.
CREATE FUNCTION separate_words(input text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN regexp_replace(input, '[\t\n\r\u00a0.,;:!?()\[\]"“”«»…/–—-]', ' ', 'g');

-- Must agree with MAX_TERM_LENGTH in domain/search.js.
-- Each lexeme starts with its field's initial, so that a prefix search reads
-- the postings of one field only.
CREATE FUNCTION to_word_vector(field text, folded text) RETURNS tsvector
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN array_to_tsvector(ARRAY(
  SELECT left(field, 1) || left(word, 40)
  FROM unnest(string_to_array(folded, ' ')) AS word
  WHERE word <> ''
));

-- The searchable text of published items, maintained by triggers. An item has
-- a '<group>.title' row and, if it has a body, a '<group>.body' row that holds
-- the title followed by the body.
CREATE TABLE search_texts (
  id uuid NOT NULL,
  -- Ascending: the shortest place name, the first event to end, the newest article.
  sort_key bigint NOT NULL,
  -- The position in `folded` of the space that precedes the body.
  body_position int,
  prefix_only boolean NOT NULL,
  field text COLLATE "C" NOT NULL,
  -- `toSearchText` of the text: a space precedes every word.
  folded text COLLATE "C" NOT NULL
) PARTITION BY LIST (prefix_only);
-- Uncompressed and inline, because scans read `folded` in every row.
ALTER TABLE search_texts ALTER folded SET STORAGE EXTERNAL;

-- A partition per field keeps title rows dense and trigram postings short.
CREATE TABLE search_infix_texts PARTITION OF search_texts
  FOR VALUES IN (false) PARTITION BY LIST (field);
CREATE TABLE search_place_titles PARTITION OF search_infix_texts
  FOR VALUES IN ('places.title');
CREATE TABLE search_place_bodies PARTITION OF search_infix_texts
  FOR VALUES IN ('places.body') WITH (toast_tuple_target = 8160);
CREATE TABLE search_event_titles PARTITION OF search_infix_texts
  FOR VALUES IN ('events.title');
CREATE TABLE search_article_titles PARTITION OF search_infix_texts
  FOR VALUES IN ('articles.title');
CREATE TABLE search_prefix_texts PARTITION OF search_texts
  FOR VALUES IN (true) WITH (toast_tuple_target = 8160);

CREATE INDEX ON search_texts (id, field);
-- For ordered scans. Titles are short enough to be read from the index alone.
CREATE INDEX ON search_place_titles (field, sort_key, id)
  INCLUDE (prefix_only, folded, body_position);
CREATE INDEX ON search_event_titles (field, sort_key, id)
  INCLUDE (prefix_only, folded, body_position);
CREATE INDEX ON search_article_titles (field, sort_key, id)
  INCLUDE (prefix_only, folded, body_position);
CREATE INDEX ON search_place_bodies (field, sort_key, id);
CREATE INDEX ON search_prefix_texts (field, sort_key, id);
CREATE INDEX ON search_infix_texts (folded, sort_key)
  WHERE body_position IS NULL;
-- fastupdate is off, because every search would scan the pending list.
CREATE INDEX search_infix_index ON search_infix_texts
  USING gin (folded gin_trgm_ops) WITH (fastupdate = off);
CREATE INDEX search_prefix_index ON search_prefix_texts
  USING gin (to_word_vector(field, folded)) WITH (fastupdate = off);

-- Drafts are not in search_texts, so `find_article_ids` scans them.
CREATE INDEX ON articles (id) WHERE status = 'draft';

-- The vocabulary for "Did you mean". Rows are never deleted, so a suggestion
-- must be confirmed by a search before it is shown.
CREATE TABLE search_words (
  folded text COLLATE "C" PRIMARY KEY,
  spelling text NOT NULL
);
CREATE INDEX search_words_index ON search_words
  USING gin (folded gin_trgm_ops) WITH (fastupdate = off);

-- Pairs each word of `folded_text` with its spelling in `original`.
CREATE FUNCTION pair_words(folded_text text, original text)
RETURNS TABLE (word text, spelling text) LANGUAGE sql IMMUTABLE AS $$
  SELECT unnest(string_to_array(separate_words(folded_text), ' ')),
    unnest(string_to_array(separate_words(original), ' '))
$$;

-- Pads the words that folding shortened, so that each word starts at the same
-- position as in `original`.
CREATE FUNCTION align_words(folded_text text, original text) RETURNS text
LANGUAGE plpgsql IMMUTABLE AS $$
BEGIN
  RETURN array_to_string(ARRAY(
    SELECT rpad(word, greatest(length(word), length(spelling)))
    FROM pair_words(folded_text, original)
  ), ' ');
END $$;

CREATE FUNCTION to_epoch_ms(instant timestamptz) RETURNS bigint
LANGUAGE sql STABLE RETURN extract(epoch FROM instant) * 1000;

CREATE VIEW search_sources
  (group_name, id, sort_key, title, title_folded, body, body_folded) AS
SELECT 'places'::text, id, length(name)::bigint,
  name, name_folded, description, description_folded
FROM places WHERE status = 'published'
UNION ALL
SELECT 'events', id, to_epoch_ms(ends_at), title, title_folded, body, body_folded
FROM events WHERE status = 'published'
UNION ALL
SELECT 'articles', id, -to_epoch_ms(published_at),
  title, title_folded, body_text, body_folded
FROM articles WHERE status = 'published';

-- Adds the published items among `ids` to search_texts and search_words.
CREATE FUNCTION index_search_items(table_name text, ids uuid[]) RETURNS void
LANGUAGE plpgsql SET jit = off AS $$
BEGIN
  INSERT INTO search_texts (id, sort_key, field, prefix_only, folded, body_position)
  SELECT id, sort_key, texts.* FROM search_sources,
    separate_words(' ' || title_folded) AS title_text,
    LATERAL (
      SELECT group_name || '.title', false,
        rtrim(regexp_replace(title_text, ' +', ' ', 'g')), NULL::int
      UNION ALL
      SELECT group_name || '.body', group_name <> 'places',
        title_text || ' ' || align_words(body_folded, body), length(title_text) + 1
      WHERE body_folded <> ''
    ) AS texts
  WHERE group_name = table_name AND id = ANY (ids);

  INSERT INTO search_words (folded, spelling)
  SELECT DISTINCT ON (word) word, spelling
  FROM search_sources, pair_words(title_folded, title)
  WHERE group_name = table_name AND id = ANY (ids)
    AND length(word) BETWEEN 3 AND 40 AND word !~ '[^a-z]'
  -- A fixed order keeps concurrent saves from deadlocking.
  ORDER BY word
  ON CONFLICT DO NOTHING;
END $$;

-- Runs once per statement, because imports insert thousands of rows.
CREATE FUNCTION index_inserted_items() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM index_search_items(TG_TABLE_NAME, ARRAY(SELECT id FROM inserted_items));
  RETURN NULL;
END $$;

CREATE FUNCTION reindex_item() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM search_texts WHERE id = OLD.id;
  PERFORM index_search_items(TG_TABLE_NAME, ARRAY[OLD.id]);
  RETURN NULL;
END $$;

CREATE TRIGGER index_inserted_items AFTER INSERT ON places
  REFERENCING NEW TABLE AS inserted_items
  FOR EACH STATEMENT EXECUTE FUNCTION index_inserted_items();
CREATE TRIGGER index_inserted_items AFTER INSERT ON events
  REFERENCING NEW TABLE AS inserted_items
  FOR EACH STATEMENT EXECUTE FUNCTION index_inserted_items();
CREATE TRIGGER index_inserted_items AFTER INSERT ON articles
  REFERENCING NEW TABLE AS inserted_items
  FOR EACH STATEMENT EXECUTE FUNCTION index_inserted_items();

CREATE TRIGGER reindex_item
  AFTER DELETE OR UPDATE OF status, name_folded, description_folded
  ON places FOR EACH ROW EXECUTE FUNCTION reindex_item();
CREATE TRIGGER reindex_item
  AFTER DELETE OR UPDATE OF status, title_folded, body_folded, ends_at
  ON events FOR EACH ROW EXECUTE FUNCTION reindex_item();
CREATE TRIGGER reindex_item
  AFTER DELETE OR UPDATE OF status, title_folded, body_folded, published_at
  ON articles FOR EACH ROW EXECUTE FUNCTION reindex_item();

SELECT index_search_items(group_name, array_agg(id))
FROM search_sources GROUP BY group_name;
