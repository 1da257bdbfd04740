CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Who signed in: the hash of the e-mail address.
  provider_subject text NOT NULL UNIQUE,
  email text,
  display_name text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  -- A session outlives its account, to tell its phone that the account is gone.
  user_id uuid REFERENCES users ON DELETE SET NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE sign_in_codes (
  subject text PRIMARY KEY,
  code_hash text NOT NULL,
  tries_left integer NOT NULL,
  expires_at timestamptz NOT NULL
);

-- The columns are those of rate-limiter-flexible, which also clears old rows.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE entitlements (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  plan text NOT NULL,
  in_trial boolean NOT NULL,
  expires_at timestamptz NOT NULL
);
