export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_ATTACHMENT_BYTES = 25 * BYTES_PER_MEGABYTE;
export const MAX_VOICE_NOTE_SECONDS = 5 * 60;
export const MAX_ATTACHMENTS_PER_DRAFT = 10;
export const DOWNLOAD_URL_LIFETIME_SECONDS = 15 * 60;

/** Applies to notes, member messages and website chat. The other channels have lower limits. */
export const MAX_MESSAGE_CHARACTERS = 10_000;
export const MAX_MENTIONS_PER_NOTE = 50;
export const MAX_LABELS_PER_DOCUMENT = 30;
export const MAX_CHANGES_PER_REQUEST = 2 * MAX_LABELS_PER_DOCUMENT;
export const MAX_MACRO_ACTIONS = 20;
/** Staff, teams, labels, saved replies, macros and templates, each. */
export const MAX_WORKSPACE_LIST_SIZE = 1000;
export const MAX_CONTACT_FIELD_CHARACTERS = 200;

export const MIN_SEARCH_CHARACTERS = 2;
export const MAX_SEARCH_CHARACTERS = 200;
export const SEARCH_PAGE_SIZE = 50;
export const MAX_SEARCH_CANDIDATES = 500;
