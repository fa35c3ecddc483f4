const FIRST_RELEASE = `
CREATE TABLE scans (
	id TEXT PRIMARY KEY NOT NULL,
	created_at INTEGER NOT NULL,
	search_text TEXT NOT NULL,
	kind TEXT NOT NULL,
	symbology TEXT NOT NULL,
	raw TEXT NOT NULL,
	source TEXT NOT NULL,
	favourite INTEGER NOT NULL,
	local_day INTEGER NOT NULL
);
CREATE INDEX scans_by_date ON scans (created_at, id);
CREATE INDEX scans_by_day ON scans (local_day);

CREATE TABLE contacts (
	id TEXT PRIMARY KEY NOT NULL,
	created_at INTEGER NOT NULL,
	search_text TEXT NOT NULL,
	name TEXT NOT NULL,
	company TEXT NOT NULL,
	title TEXT NOT NULL,
	phones TEXT NOT NULL,
	emails TEXT NOT NULL,
	address TEXT NOT NULL,
	card_image_path TEXT,
	extraction TEXT NOT NULL,
	saved_to_device INTEGER NOT NULL,
	updated_at INTEGER NOT NULL
);
CREATE INDEX contacts_by_date ON contacts (created_at, id);
CREATE INDEX contacts_by_extraction ON contacts (extraction, created_at);

CREATE TABLE documents (
	id TEXT PRIMARY KEY NOT NULL,
	created_at INTEGER NOT NULL,
	search_text TEXT NOT NULL,
	title TEXT NOT NULL,
	page_image_paths TEXT NOT NULL,
	pdf_path TEXT NOT NULL,
	page_count INTEGER NOT NULL
);
CREATE INDEX documents_by_date ON documents (created_at, id);

CREATE TABLE drafts (
	id INTEGER PRIMARY KEY CHECK (id = 1),
	title TEXT NOT NULL,
	filter TEXT NOT NULL
);

CREATE TABLE draft_pages (
	id TEXT PRIMARY KEY NOT NULL,
	position INTEGER NOT NULL,
	photo_path TEXT NOT NULL,
	width INTEGER NOT NULL,
	height INTEGER NOT NULL,
	crop TEXT NOT NULL,
	proof_path TEXT NOT NULL,
	doubt TEXT
);

CREATE TABLE codes (
	id TEXT PRIMARY KEY NOT NULL,
	created_at INTEGER NOT NULL,
	search_text TEXT NOT NULL,
	type TEXT NOT NULL,
	payload TEXT NOT NULL,
	encoded TEXT NOT NULL,
	fg TEXT NOT NULL,
	bg TEXT NOT NULL,
	dot_style TEXT NOT NULL,
	eye_style TEXT NOT NULL,
	logo_path TEXT,
	updated_at INTEGER NOT NULL
);
CREATE INDEX codes_by_date ON codes (created_at, id);

CREATE TABLE collections (
	id TEXT PRIMARY KEY NOT NULL,
	created_at INTEGER NOT NULL,
	search_text TEXT NOT NULL,
	name TEXT NOT NULL
);

CREATE TABLE collection_items (
	collection_id TEXT NOT NULL REFERENCES collections (id) ON DELETE CASCADE,
	item_kind TEXT NOT NULL,
	item_id TEXT NOT NULL,
	added_at INTEGER NOT NULL,
	PRIMARY KEY (collection_id, item_id)
);
CREATE INDEX collection_items_by_item ON collection_items (item_id);

CREATE TABLE chat_messages (
	id TEXT PRIMARY KEY NOT NULL,
	role TEXT NOT NULL,
	text TEXT NOT NULL,
	cited_item_ids TEXT NOT NULL,
	created_at INTEGER NOT NULL,
	status TEXT NOT NULL
);

CREATE TABLE achievements (
	key TEXT PRIMARY KEY NOT NULL,
	unlocked_at INTEGER,
	progress INTEGER NOT NULL,
	target INTEGER NOT NULL
);
`;

/** A database's `user_version` counts the scripts it has run. Append; never edit a released one. */
export const MIGRATIONS: string[] = [FIRST_RELEASE];
