/** Times are milliseconds since the epoch, booleans are 0 or 1, and file names are relative. */
export const SCHEMA_VERSION_1 = [
  `CREATE TABLE authors (
    id TEXT PRIMARY KEY NOT NULL,
    source_author_id TEXT UNIQUE,
    handle TEXT NOT NULL COLLATE NOCASE
  )`,
  'CREATE INDEX authors_by_handle ON authors (handle)',

  `CREATE TABLE icons (
    file_name TEXT PRIMARY KEY NOT NULL,
    url TEXT NOT NULL UNIQUE,
    bytes INTEGER NOT NULL
  )`,

  // Long text columns come last, because SQLite reads a row's columns in order.
  `CREATE TABLE posts (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    source_post_id TEXT NOT NULL UNIQUE,
    source_url TEXT NOT NULL,
    author_id TEXT NOT NULL REFERENCES authors (id),
    author_handle TEXT NOT NULL,
    author_name TEXT NOT NULL,
    icon_file_name TEXT REFERENCES icons (file_name),
    posted_at TEXT NOT NULL,
    saved_at INTEGER NOT NULL,
    last_viewed_at INTEGER,
    is_favourite INTEGER NOT NULL DEFAULT 0,
    is_truncated INTEGER NOT NULL,
    is_text_only INTEGER NOT NULL,
    search_text TEXT NOT NULL DEFAULT '',
    quote_json TEXT NOT NULL,
    poll_choices_json TEXT NOT NULL,
    memo TEXT NOT NULL DEFAULT '',
    fetched_text TEXT NOT NULL,
    pasted_text TEXT
  )`,
  'CREATE INDEX posts_by_author ON posts (author_id)',
  'CREATE INDEX posts_by_icon ON posts (icon_file_name)',
  'CREATE INDEX posts_by_favourite ON posts (is_favourite)',
  // A covering index, so that cleanup does not read the pages that hold the texts.
  'CREATE INDEX posts_for_cleanup ON posts (id, last_viewed_at, saved_at, is_favourite)',

  `CREATE TABLE media (
    id TEXT PRIMARY KEY NOT NULL,
    post_id TEXT NOT NULL REFERENCES posts (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('image', 'video')),
    state TEXT NOT NULL CHECK (state IN ('saved', 'notSaved', 'removed')),
    file_name TEXT,
    bytes INTEGER NOT NULL,
    thumbnail_file_name TEXT,
    thumbnail_bytes INTEGER NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    is_gif INTEGER NOT NULL,
    duration_ms INTEGER,
    skip_reason TEXT,
    chosen_variant_url TEXT,
    variants_json TEXT NOT NULL,
    alt_text TEXT,
    CHECK ((state = 'saved') = (file_name IS NOT NULL))
  )`,
  'CREATE UNIQUE INDEX media_by_post ON media (post_id, position)',
  // A covering index for cleanup and the storage totals.
  'CREATE INDEX media_sizes_by_post ON media (post_id, kind, state, bytes, thumbnail_bytes)',

  `CREATE TABLE post_groups (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    normalized_name TEXT NOT NULL UNIQUE,
    created_at INTEGER NOT NULL
  )`,

  `CREATE TABLE group_memberships (
    group_id TEXT NOT NULL REFERENCES post_groups (id) ON DELETE CASCADE,
    post_id TEXT NOT NULL REFERENCES posts (id) ON DELETE CASCADE,
    PRIMARY KEY (group_id, post_id)
  )`,
  'CREATE INDEX group_memberships_by_post ON group_memberships (post_id)',

  `CREATE TABLE pending_files (
    file_name TEXT PRIMARY KEY NOT NULL,
    expires_at INTEGER NOT NULL
  )`,

  `CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    is_pro INTEGER NOT NULL DEFAULT 0,
    ad_bonus_slots INTEGER NOT NULL DEFAULT 0,
    pro_receipt_id TEXT
  )`,
  'INSERT INTO entitlement (id) VALUES (1)',

  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    auto_video_limit_mb INTEGER DEFAULT 50,
    ad_consent TEXT NOT NULL DEFAULT 'unknown'
  )`,
  'INSERT INTO settings (id) VALUES (1)',
];
