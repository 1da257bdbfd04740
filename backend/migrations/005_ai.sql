-- Only counts are kept: never a prompt or a draft.
CREATE TABLE draft_counts (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  -- 'free' for the drafts that need no plan, else a subscriber's day as YYYY-MM-DD.
  period text,
  used integer NOT NULL,
  PRIMARY KEY (user_id, period)
);
