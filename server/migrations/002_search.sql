-- Up Migration

CREATE EXTENSION IF NOT EXISTS btree_gin;

ALTER TABLE items
  -- The unstemmed words of search_tsv, for completion and spelling correction.
  ADD COLUMN search_words tsvector NOT NULL DEFAULT '',
  ADD COLUMN word_count integer NOT NULL DEFAULT 0,
  -- The sentence vector at one signed byte per dimension, and the signs of its dimensions.
  ADD COLUMN embedding bytea,
  ADD COLUMN embedding_signs bit(512);

-- Without fastupdate there is no pending list, which every search would have to scan.
CREATE INDEX items_search_tsv_idx ON items USING gin (owner_id, search_tsv)
  WITH (fastupdate = off);
CREATE INDEX items_search_words_idx ON items USING gin (owner_id, search_words)
  WITH (fastupdate = off);
-- Lets the item count, the mean length and the nearest signs come from an index-only scan.
CREATE INDEX items_search_scope_idx ON items (owner_id)
  INCLUDE (id, category, status, word_count, embedding_signs);

-- The quoted parts of an answer, one per source, so that deleting an item deletes its quotation.
-- questions.answer holds only the words that quote no item.
CREATE TABLE answer_passages (
  question_id uuid NOT NULL REFERENCES questions ON DELETE CASCADE,
  item_id uuid NOT NULL REFERENCES items ON DELETE CASCADE,
  text text NOT NULL,
  PRIMARY KEY (question_id, item_id)
);
CREATE INDEX answer_passages_item_idx ON answer_passages (item_id);
