ALTER TABLE replies ADD hidden boolean NOT NULL DEFAULT false;
-- For a post's count of replies.
CREATE INDEX ON replies (post_id) WHERE NOT hidden;
-- For telling authors what of theirs is hidden.
CREATE INDEX ON posts (author_id, position) WHERE hidden;
CREATE INDEX ON replies (author_id, position) WHERE hidden;

-- A report is of a post or of a reply.
ALTER TABLE reports DROP CONSTRAINT reports_pkey;
ALTER TABLE reports
  ALTER post_id DROP NOT NULL,
  ADD reply_id uuid REFERENCES replies ON DELETE CASCADE,
  ADD CHECK (num_nonnulls(post_id, reply_id) = 1),
  ADD UNIQUE (post_id, reporter_id),
  ADD UNIQUE (reply_id, reporter_id);

-- Not for replies that go with their post, or with their author's account.
CREATE TRIGGER note_deletion AFTER DELETE ON replies
FOR EACH ROW WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION note_deletion('reply');
