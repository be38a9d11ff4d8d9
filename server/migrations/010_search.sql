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
CREATE INDEX ON search_texts (field, sort_key, id);
CREATE INDEX ON search_infix_texts (folded, sort_key)
  WHERE body_position IS NULL;
-- fastupdate is off, because every search would scan the pending list.
CREATE INDEX search_infix_index ON search_infix_texts
  USING gin (folded gin_trgm_ops) WITH (fastupdate = off);
CREATE INDEX search_prefix_index ON search_prefix_texts
  USING gin (to_word_vector(field, folded)) WITH (fastupdate = off);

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

CREATE FUNCTION add_search_words(original text, folded_text text) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO search_words (folded, spelling)
  SELECT word, spelling FROM pair_words(folded_text, original)
  WHERE word ~ '^[a-z]{3,40}$'
  -- A fixed order keeps concurrent saves from deadlocking.
  ORDER BY word
  ON CONFLICT DO NOTHING;
END $$;

CREATE FUNCTION add_search_texts(
  group_name text, item_id uuid, item_sort_key bigint,
  title_folded text, body_folded text, body text
) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  title text := ' ' || separate_words(title_folded);
BEGIN
  INSERT INTO search_texts (id, sort_key, field, prefix_only, folded)
  VALUES (
    item_id, item_sort_key, group_name || '.title', false,
    rtrim(regexp_replace(title, ' +', ' ', 'g'))
  );
  IF body_folded <> '' THEN
    INSERT INTO search_texts
      (id, sort_key, field, prefix_only, folded, body_position)
    VALUES (
      item_id, item_sort_key, group_name || '.body', group_name <> 'places',
      title || ' ' || align_words(body_folded, body), length(title) + 1
    );
  END IF;
END $$;

CREATE FUNCTION to_epoch_ms(instant timestamptz) RETURNS bigint
LANGUAGE sql STABLE RETURN extract(epoch FROM instant) * 1000;

CREATE FUNCTION update_search_index() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP <> 'INSERT' THEN
    DELETE FROM search_texts WHERE id = OLD.id;
  END IF;
  IF TG_OP = 'DELETE' OR NEW.status <> 'published' THEN
    RETURN NULL;
  END IF;

  CASE TG_TABLE_NAME
  WHEN 'places' THEN
    PERFORM add_search_words(NEW.name, NEW.name_folded);
    PERFORM add_search_texts('places', NEW.id, length(NEW.name),
      NEW.name_folded, NEW.description_folded, NEW.description);
  WHEN 'events' THEN
    PERFORM add_search_words(NEW.title, NEW.title_folded);
    PERFORM add_search_texts('events', NEW.id, to_epoch_ms(NEW.ends_at),
      NEW.title_folded, NEW.body_folded, NEW.body);
  WHEN 'articles' THEN
    PERFORM add_search_words(NEW.title, NEW.title_folded);
    PERFORM add_search_texts('articles', NEW.id, -to_epoch_ms(NEW.published_at),
      NEW.title_folded, NEW.body_folded, NEW.body_text);
  END CASE;
  RETURN NULL;
END $$;

CREATE TRIGGER update_search_index
  AFTER INSERT OR DELETE OR UPDATE OF status, name_folded, description_folded
  ON places FOR EACH ROW EXECUTE FUNCTION update_search_index();
CREATE TRIGGER update_search_index
  AFTER INSERT OR DELETE OR UPDATE OF status, title_folded, body_folded, ends_at
  ON events FOR EACH ROW EXECUTE FUNCTION update_search_index();
CREATE TRIGGER update_search_index
  AFTER INSERT OR DELETE
  OR UPDATE OF status, title_folded, body_folded, published_at
  ON articles FOR EACH ROW EXECUTE FUNCTION update_search_index();

-- Indexes the existing rows.
UPDATE places SET status = status;
UPDATE events SET status = status;
UPDATE articles SET status = status;
