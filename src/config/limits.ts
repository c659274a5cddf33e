export const MIN_FONT_SIZE = 14;
export const MAX_FONT_SIZE = 48;

export const MAX_MEDIA_COUNT = 5;
export const MAX_VIDEO_COUNT = 1;
export const MAX_MEDIA_PARAGRAPH_INDEX = 100;
export const MAX_IMAGE_EDGE_PIXELS = 1600;

export const MAX_BODY_LENGTH = 2_000_000;

/** Masters are 16-bit mono WAV at this rate. */
export const MASTER_SAMPLE_RATE = 22_050;

/** Version of every stored record. A change needs a migration and a fixture. */
export const STORAGE_FORMAT_VERSION = 1;
