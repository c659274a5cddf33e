export const MIN_FONT_SIZE = 14;
export const MAX_FONT_SIZE = 48;

export const MAX_MEDIA_COUNT = 5;
export const MAX_VIDEO_COUNT = 1;
export const MAX_MEDIA_PARAGRAPH_INDEX = 100;
export const MAX_IMAGE_EDGE_PIXELS = 1600;

export const MAX_BODY_LENGTH = 2_000_000;
/** Applies to the title, names and media descriptions. */
export const MAX_FIELD_LENGTH = 1000;

/** A phrase can be a million characters long. Lists and labels show this many. */
export const MAX_LISTED_PHRASE_LENGTH = 300;

// A zip without the ZIP64 extension has 32-bit offsets and a 16-bit entry count.
export const MAX_ARCHIVE_BYTES = 4_000_000_000;
export const MAX_ARCHIVE_ENTRY_COUNT = 65_000;
export const MAX_CSV_BYTES = 20_000_000;
/** Base64 encoding grows this to the 25 MB that common mail services accept. */
export const MAX_MAIL_ATTACHMENT_BYTES = 18_000_000;
/** Left free so that takes in progress and the index can still be saved. */
export const STORAGE_RESERVE_BYTES = 10_000_000;

/** Masters are 16-bit mono WAV at this rate. */
export const MASTER_SAMPLE_RATE = 22_050;

/** Version of every stored record. A change needs a migration and a fixture. */
export const STORAGE_FORMAT_VERSION = 1;
