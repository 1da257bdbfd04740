-- The one spelling of all the addresses that reach the same person. It serves limits only, and
-- never decides whose account an address opens.
CREATE FUNCTION mailbox_of(email text) RETURNS text IMMUTABLE STRICT RETURN (
  SELECT CASE
    WHEN host IN ('gmail.com', 'googlemail.com') THEN replace(name, '.', '') || '@gmail.com'
    WHEN host IN ('icloud.com', 'me.com', 'mac.com') THEN name || '@icloud.com'
    WHEN host IN ('proton.me', 'protonmail.com', 'protonmail.ch', 'pm.me')
      THEN translate(name, '._-', '') || '@proton.me'
    WHEN host LIKE 'yahoo.%' THEN split_part(name, '-', 1) || '@' || host
    ELSE name || '@' || host
  END
  FROM substring(lower(email) FROM '^[^+@]*') AS name, split_part(lower(email), '@', 2) AS host
);

ALTER TABLE users
  ADD mailbox text NOT NULL GENERATED ALWAYS AS (coalesce(mailbox_of(email), provider_subject)) STORED;
CREATE INDEX ON users (mailbox);

-- Reports made before this column have no time, and count against no limit.
ALTER TABLE reports ADD created_at timestamptz;
ALTER TABLE reports ALTER created_at SET DEFAULT now();

DROP INDEX posts_author_id_idx, replies_author_id_idx, reports_reporter_id_idx;
-- For the pages of an author's own writing.
CREATE INDEX ON posts (author_id, position);
CREATE INDEX ON replies (author_id, position);
-- For the posting limit.
CREATE INDEX ON posts (author_id, created_at);
CREATE INDEX ON replies (author_id, created_at);
CREATE INDEX ON reports (reporter_id, created_at);

-- An address may have several codes at once, each with its own tries.
ALTER TABLE sign_in_codes
  DROP CONSTRAINT sign_in_codes_pkey,
  ADD id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Who asked for it, and alone can spend tries_left: the hash of an asker's id, or of a network.
  ADD asker text,
  -- The network of each try from elsewhere. Null for a code asked for with an id, which allows none.
  ADD tried_from text[] DEFAULT '{}';
DELETE FROM sign_in_codes WHERE tries_left = 0;
CREATE INDEX ON sign_in_codes (subject);

-- The codes mailed lately to addresses that have not signed in since. The texts are hashes.
CREATE TABLE mailed_codes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  subject text NOT NULL,
  mailbox text NOT NULL,
  network text NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON mailed_codes (mailbox);

CREATE TABLE long_codes (
  -- The subject of an account, or else the mailbox: made-up aliases share one long code.
  holder text PRIMARY KEY,
  code_hash text NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL
);
