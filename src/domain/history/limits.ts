export const MAX_FILE_MEGABYTES = 50;
/** Applies to the picked file, and again to the history files that a ZIP expands to. */
export const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * 1024 * 1024;
/** Applies to each CSV or JSON file. */
export const MAX_ROW_COUNT = 100_000;
/** The longest name that the server matches. */
export const MAX_NAME_LENGTH = 300;
