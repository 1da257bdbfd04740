-- What a restored backup would bring back. A row waits here only until the API has moved it to
-- DELETIONS_FILE. Triggers write it, so it commits with its deletion, whichever program made that.
CREATE TABLE deletions (
  at timestamptz NOT NULL DEFAULT clock_timestamp(),
  -- "account", "post", or a marker's "erased" or "removed".
  kind text NOT NULL,
  -- The account's or the post's.
  id uuid NOT NULL,
  trip_id uuid
);

CREATE FUNCTION note_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO deletions (kind, id) VALUES (TG_ARGV[0], OLD.id);
  RETURN NULL;
END $$;

CREATE TRIGGER note_deletion AFTER DELETE ON users
FOR EACH ROW EXECUTE FUNCTION note_deletion('account');

-- Not for posts that go with their author's account.
CREATE TRIGGER note_deletion AFTER DELETE ON posts
FOR EACH ROW WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION note_deletion('post');

CREATE FUNCTION note_marker() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO deletions (kind, id, trip_id) VALUES (NEW.gone, NEW.user_id, NEW.trip_id);
  RETURN NULL;
END $$;

CREATE TRIGGER note_marker AFTER UPDATE OF gone ON trip_members
FOR EACH ROW WHEN (OLD.gone IS NULL AND NEW.gone IS NOT NULL) EXECUTE FUNCTION note_marker();
