-- Up Migration

CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  place_id uuid NOT NULL REFERENCES places ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  stars int NOT NULL CHECK (stars BETWEEN 1 AND 5),
  body text NOT NULL DEFAULT '' CHECK (char_length(body) <= 1000),
  body_folded text NOT NULL DEFAULT '',
  owner_reply text,
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (place_id, user_id)
);
CREATE INDEX ON reviews (place_id, created_at, id) INCLUDE (stars) WHERE NOT hidden;
CREATE INDEX ON reviews (user_id, created_at, id);

-- The key of a review that its author deleted while it was hidden. The author's
-- next review of that place starts hidden.
CREATE TABLE hidden_review_tombstones (
  place_id uuid NOT NULL REFERENCES places ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  PRIMARY KEY (place_id, user_id)
);
CREATE INDEX ON hidden_review_tombstones (user_id);

CREATE TABLE review_reports (
  review_id uuid NOT NULL REFERENCES reviews ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  reason text NOT NULL
    CHECK (reason IN ('offensive', 'spam', 'personal_data', 'other')),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (review_id, user_id)
);
CREATE INDEX ON review_reports (user_id);

CREATE TABLE blocks (
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  blocked_user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, blocked_user_id),
  CONSTRAINT blocks_other_user CHECK (user_id <> blocked_user_id)
);
CREATE INDEX ON blocks (blocked_user_id);

-- The lock is a separate statement so that the UPDATE's snapshot includes the
-- reviews committed by the previous lock holder. Locking in id order prevents
-- deadlocks between statements that affect several places.
CREATE FUNCTION recompute_ratings() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  place_ids uuid[] := ARRAY(SELECT DISTINCT place_id FROM changed_reviews);
BEGIN
  PERFORM FROM places WHERE id = ANY (place_ids) ORDER BY id FOR NO KEY UPDATE;
  UPDATE places
  SET rating_avg = rating.average, rating_count = rating.review_count
  FROM unnest(place_ids) AS changed (place_id), LATERAL (
    SELECT coalesce(round(avg(stars), 1), 0) AS average, count(*) AS review_count
    FROM reviews
    WHERE reviews.place_id = changed.place_id AND NOT hidden
  ) AS rating
  WHERE places.id = changed.place_id
    AND (rating_avg, rating_count) <> (rating.average, rating.review_count);
  RETURN NULL;
END $$;

-- A trigger with a transition table can handle only one event.
CREATE TRIGGER recompute_ratings_on_insert AFTER INSERT ON reviews
  REFERENCING NEW TABLE AS changed_reviews
  FOR EACH STATEMENT EXECUTE FUNCTION recompute_ratings();
CREATE TRIGGER recompute_ratings_on_update AFTER UPDATE ON reviews
  REFERENCING NEW TABLE AS changed_reviews
  FOR EACH STATEMENT EXECUTE FUNCTION recompute_ratings();
CREATE TRIGGER recompute_ratings_on_delete AFTER DELETE ON reviews
  REFERENCING OLD TABLE AS changed_reviews
  FOR EACH STATEMENT EXECUTE FUNCTION recompute_ratings();

CREATE TRIGGER announce AFTER INSERT OR UPDATE OR DELETE ON reviews
  FOR EACH ROW EXECUTE FUNCTION announce_change('place_id');
CREATE TRIGGER announce_review_author
  AFTER UPDATE OF display_name, avatar_url ON profiles
  FOR EACH ROW EXECUTE FUNCTION announce_change('id');
