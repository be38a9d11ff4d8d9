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

CREATE FUNCTION role_of(profile profiles) RETURNS text LANGUAGE sql STABLE AS $$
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
