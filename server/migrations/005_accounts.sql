-- Up Migration

-- An e-mailed code that has not been entered yet. Only the client has the
-- challenge id, so the contents of this table are not enough to sign in.
CREATE TABLE auth_challenges (
  id_hash bytea PRIMARY KEY,
  purpose text NOT NULL CHECK (purpose IN ('sign_up', 'sign_in', 'reset')),
  email text NOT NULL,
  language text,
  -- Set by sign-up, and copied to the profile when the code is entered.
  display_name text,
  password_hash text,
  -- Null until the mail job generates the code.
  code_hash bytea,
  failure_count int NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON auth_challenges (email);

-- Events counted by the per-account rate limits.
CREATE TABLE auth_attempts (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  kind text NOT NULL
    CHECK (kind IN ('wrong_password', 'wrong_code', 'code_request')),
  email_hash bytea NOT NULL,
  ip_hash bytea NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON auth_attempts (email_hash, kind);
CREATE INDEX ON auth_attempts (created_at);
