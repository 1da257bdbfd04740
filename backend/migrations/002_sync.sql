ALTER TABLE users
  -- Raised under the row's lock, so that revision order is commit order.
  ADD revision bigint NOT NULL DEFAULT 0,
  ADD record_count integer NOT NULL DEFAULT 0;

CREATE TABLE records (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  trip_id uuid NOT NULL,
  revision bigint NOT NULL,
  updated_at bigint NOT NULL,
  kind text NOT NULL,
  -- Null in a tombstone.
  body jsonb,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON records (user_id, revision);

-- One for each phone: how many answers this database remembers having given it.
CREATE TABLE sync_streams (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  exchanges bigint NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
