-- The last good answer of the rate source.
CREATE TABLE fx_rates (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  published_on date NOT NULL,
  rates jsonb NOT NULL
);
