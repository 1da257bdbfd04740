CREATE TABLE posts (
  id uuid PRIMARY KEY,
  position bigint GENERATED ALWAYS AS IDENTITY,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  country_code text,
  title text NOT NULL,
  body text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  hidden boolean NOT NULL DEFAULT false
);
CREATE INDEX ON posts (author_id);
-- One for each way of filtering the feed.
CREATE INDEX ON posts (position) WHERE NOT hidden;
CREATE INDEX ON posts (kind, position) WHERE NOT hidden;
CREATE INDEX ON posts (country_code, position) WHERE NOT hidden;
CREATE INDEX ON posts (country_code, kind, position) WHERE NOT hidden;

CREATE TABLE replies (
  id uuid PRIMARY KEY,
  position bigint GENERATED ALWAYS AS IDENTITY,
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  body text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON replies (post_id, position);
CREATE INDEX ON replies (author_id);

CREATE TABLE reports (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Kept after an operator restores the post, so that the same reader cannot report it again.
  dismissed boolean NOT NULL DEFAULT false,
  PRIMARY KEY (post_id, reporter_id)
);
CREATE INDEX ON reports (reporter_id);
