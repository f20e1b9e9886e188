-- Up Migration

-- Timestamps that appear in pagination cursors have millisecond precision, as JavaScript's have.

CREATE TABLE profiles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  google_subject text NOT NULL UNIQUE,
  email text,
  display_name text NOT NULL,
  tz text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE
);
CREATE INDEX sessions_user_idx ON sessions (user_id);

-- One row per issued token pair. Tokens are stored as SHA-256 hashes.
CREATE TABLE session_tokens (
  access_token_hash bytea PRIMARY KEY,
  refresh_token_hash bytea NOT NULL UNIQUE,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  access_expires_at timestamptz NOT NULL,
  refresh_expires_at timestamptz NOT NULL
);
CREATE INDEX session_tokens_session_idx ON session_tokens (session_id);
CREATE INDEX session_tokens_expiry_idx ON session_tokens (refresh_expires_at);

CREATE TYPE item_source AS ENUM ('instagram', 'tiktok', 'x', 'web');
CREATE TYPE item_kind AS ENUM ('video', 'page', 'post');
CREATE TYPE item_status AS ENUM ('queued', 'processing', 'ready', 'failed');
CREATE TYPE item_category AS ENUM (
  'recipe', 'travel', 'place', 'product', 'article', 'howto', 'fitness', 'other'
);
CREATE TYPE processing_notice AS ENUM (
  'video_unavailable', 'video_too_large', 'metadata_only', 'low_accuracy_transcript'
);

CREATE TABLE items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  url text NOT NULL,
  -- The address that the worker reads: url without wrappers and shorteners.
  fetch_url text NOT NULL,
  canonical_url text NOT NULL,
  source item_source NOT NULL,
  kind item_kind NOT NULL,
  title text NOT NULL,
  author text,
  thumbnail_key text UNIQUE,
  -- The caption that came with the share. caption combines it with the post's own.
  shared_caption text,
  caption text,
  status item_status NOT NULL DEFAULT 'queued',
  error text,
  processing_notice processing_notice,
  transcript text,
  screen_text text,
  page_text text,
  summary text,
  category item_category NOT NULL DEFAULT 'other',
  category_locked boolean NOT NULL DEFAULT false,
  search_tsv tsvector NOT NULL DEFAULT '',
  -- Rises with every enqueued job. A job whose number differs is obsolete and writes nothing.
  attempt_number integer NOT NULL DEFAULT 0,
  failure_count integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz,
  heartbeat_at timestamptz,
  -- The usage week that a refund credits; NULL when nothing is refundable.
  charged_week date,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  processed_at timestamptz,
  CHECK (status <> 'failed' OR error IS NOT NULL),
  CHECK (status <> 'processing' OR heartbeat_at IS NOT NULL)
);
-- A B-tree entry holds about 2,700 bytes, fewer than a URL may have.
CREATE UNIQUE INDEX items_canonical_url_idx ON items (owner_id, md5(canonical_url));
CREATE INDEX items_library_idx ON items (owner_id, created_at DESC, id DESC);
CREATE INDEX items_category_idx ON items (owner_id, category, created_at DESC, id DESC);
CREATE INDEX items_unfinished_idx ON items (owner_id, created_at)
  WHERE status IN ('queued', 'processing');
CREATE INDEX items_processing_idx ON items (id) WHERE status = 'processing';

-- Deleted items whose media files may still exist. A row is removed once its files are.
CREATE TABLE media_deletions (
  item_id uuid PRIMARY KEY
);

CREATE FUNCTION record_media_deletions() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO media_deletions SELECT id FROM deleted_items ON CONFLICT DO NOTHING;
  RETURN NULL;
END
$$;

CREATE TRIGGER items_record_media_deletions
  AFTER DELETE ON items
  REFERENCING OLD TABLE AS deleted_items
  FOR EACH STATEMENT EXECUTE FUNCTION record_media_deletions();

CREATE TABLE folders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 60),
  invite_code text NOT NULL UNIQUE CHECK (char_length(invite_code) = 8),
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX folders_owner_idx ON folders (owner_id);

CREATE TYPE folder_role AS ENUM ('owner', 'member');

CREATE TABLE folder_members (
  folder_id uuid NOT NULL REFERENCES folders ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  role folder_role NOT NULL,
  joined_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (folder_id, user_id)
);
CREATE INDEX folder_members_user_idx ON folder_members (user_id);
CREATE UNIQUE INDEX folder_members_owner_idx ON folder_members (folder_id) WHERE role = 'owner';

CREATE TABLE folder_items (
  folder_id uuid NOT NULL,
  item_id uuid NOT NULL REFERENCES items ON DELETE CASCADE,
  added_by uuid NOT NULL,
  added_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (folder_id, item_id),
  -- A member who leaves takes their items out of the folder.
  FOREIGN KEY (folder_id, added_by) REFERENCES folder_members ON DELETE CASCADE
);
CREATE INDEX folder_items_item_idx ON folder_items (item_id);
CREATE INDEX folder_items_order_idx ON folder_items (folder_id, added_at DESC, item_id DESC);

-- The one visibility rule: a user's own items, and the items in the folders they belong to.
-- The planner inlines the function, so conditions on its result use the indexes of items.
CREATE FUNCTION visible_items(viewer_id uuid) RETURNS SETOF items
LANGUAGE sql STABLE AS $$
  SELECT * FROM items WHERE owner_id = viewer_id
  UNION ALL
  SELECT * FROM items
  WHERE id IN (
    SELECT folder_items.item_id
    FROM folder_members
    JOIN folder_items USING (folder_id)
    WHERE folder_members.user_id = viewer_id AND folder_items.added_by <> viewer_id
  )
$$;

CREATE TYPE question_status AS ENUM ('pending', 'answered', 'failed');

CREATE TABLE questions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 500),
  answer text,
  source_item_ids uuid[] NOT NULL DEFAULT '{}',
  status question_status NOT NULL DEFAULT 'pending',
  -- The usage week that a refund credits; NULL when nothing is refundable.
  charged_week date,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX questions_history_idx ON questions (user_id, created_at DESC, id DESC);
CREATE INDEX questions_pending_idx ON questions (created_at) WHERE status = 'pending';

CREATE TABLE usage (
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  week_start date NOT NULL,
  saves integer NOT NULL DEFAULT 0 CHECK (saves >= 0),
  questions integer NOT NULL DEFAULT 0 CHECK (questions >= 0),
  PRIMARY KEY (user_id, week_start)
);

CREATE TYPE subscription_product AS ENUM ('monthly', 'yearly');

CREATE TABLE entitlements (
  user_id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
  pro boolean NOT NULL,
  product subscription_product,
  expires_at timestamptz,
  updated_at timestamptz NOT NULL DEFAULT now()
);
