-- Up Migration

CREATE TABLE events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  title text NOT NULL CHECK (title <> ''),
  body text NOT NULL DEFAULT '',
  image_url text,
  place_id uuid REFERENCES places ON DELETE SET NULL,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL,
  created_by uuid REFERENCES profiles ON DELETE SET NULL,
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'published', 'cancelled', 'rejected')),
  -- The admin's note on the approval or rejection. It is never public.
  note text,
  title_folded text NOT NULL,
  body_folded text NOT NULL DEFAULT '',
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  CONSTRAINT events_end_after_start CHECK (ends_at > starts_at)
);
CREATE INDEX ON events (starts_at, id);
CREATE INDEX ON events (ends_at);
CREATE INDEX ON events (place_id);
CREATE INDEX ON events (created_by);

CREATE TABLE attendance (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  -- Null if the member has not answered.
  state text CHECK (state IN ('going', 'maybe', 'not_going')),
  -- When the current follow began; null if the member does not follow.
  followed_at timestamptz(3),
  following boolean NOT NULL GENERATED ALWAYS AS (followed_at IS NOT NULL) STORED,
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (event_id, user_id)
);
CREATE INDEX ON attendance (user_id);
CREATE INDEX ON attendance (event_id) WHERE state = 'going';

CREATE TRIGGER announce AFTER INSERT OR UPDATE OR DELETE ON events
  FOR EACH ROW EXECUTE FUNCTION announce_change('id', 'place_id');
CREATE TRIGGER announce AFTER INSERT OR UPDATE OF state OR DELETE ON attendance
  FOR EACH ROW EXECUTE FUNCTION announce_change('event_id');
