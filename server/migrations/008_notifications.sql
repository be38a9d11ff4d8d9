-- Up Migration

-- A device belongs to its session, so whatever ends the session removes it.
CREATE TABLE devices (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  -- Hexadecimal, because it is part of a change tag.
  token_hash text NOT NULL UNIQUE,
  topics text[] NOT NULL CHECK (topics <@ '{events,news,pharmacy}'),
  language text NOT NULL CHECK (language IN ('en', 'tr')),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON devices (user_id);

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null for a broadcast.
  user_id uuid REFERENCES profiles ON DELETE CASCADE,
  topic text NOT NULL CHECK (topic IN ('events', 'news', 'pharmacy', 'system')),
  -- The title and body are formatted from these in the reader's language.
  kind text NOT NULL,
  params jsonb NOT NULL,
  target_type text,
  target_id uuid,
  idempotency_key text,
  -- Shared by the rows of one insert, which are announced together.
  batch_id uuid NOT NULL,
  sent_at timestamptz(3) NOT NULL,
  -- After this time the row stays in history but is no longer pushed.
  expires_at timestamptz(3),
  read_at timestamptz(3)
);
CREATE INDEX ON notifications (user_id, sent_at, id);
CREATE INDEX ON notifications (batch_id);
CREATE UNIQUE INDEX ON notifications (idempotency_key, user_id);
CREATE UNIQUE INDEX ON notifications (idempotency_key) WHERE user_id IS NULL;

-- A member's state for a broadcast: read, or skipped because its topic was off.
CREATE TABLE broadcast_receipts (
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  notification_id uuid NOT NULL REFERENCES notifications ON DELETE CASCADE,
  skipped boolean NOT NULL DEFAULT false,
  read_at timestamptz(3),
  PRIMARY KEY (user_id, notification_id)
);
CREATE INDEX ON broadcast_receipts (notification_id);

CREATE TRIGGER announce AFTER INSERT OR UPDATE OR DELETE ON devices
  FOR EACH ROW EXECUTE FUNCTION announce_change('token_hash');
