-- Up Migration

CREATE TABLE profiles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  -- Null until a member who first signed in by code has chosen one.
  display_name text CHECK (char_length(display_name) BETWEEN 2 AND 40),
  avatar_url text,
  password_hash text,
  is_admin boolean NOT NULL DEFAULT false,
  language text NOT NULL DEFAULT 'tr' CHECK (language IN ('en', 'tr')),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE place_owners (
  place_id uuid NOT NULL REFERENCES places ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  PRIMARY KEY (place_id, user_id)
);
CREATE INDEX ON place_owners (user_id);

CREATE FUNCTION get_role(profile profiles) RETURNS text LANGUAGE sql STABLE AS $$
  SELECT CASE
    WHEN profile.is_admin THEN 'admin'
    WHEN EXISTS (SELECT FROM place_owners WHERE user_id = profile.id) THEN 'owner'
    ELSE 'member'
  END
$$;

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  access_hash bytea NOT NULL UNIQUE,
  refresh_family_hash bytea NOT NULL UNIQUE,
  -- The refresh token last used, and the tokens issued in exchange for it.
  used_refresh_hash bytea,
  unused_refresh_hashes bytea[] NOT NULL,
  renewed_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (renewed_at);

-- An e-mailed code that has not been entered yet. Only the client has the
-- challenge id, so the contents of this table are not enough to sign in.
CREATE TABLE auth_challenges (
  id_hash bytea PRIMARY KEY,
  purpose text NOT NULL CHECK (purpose IN ('sign_up', 'sign_in', 'reset')),
  email text NOT NULL,
  language text CHECK (language IN ('en', 'tr')),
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
