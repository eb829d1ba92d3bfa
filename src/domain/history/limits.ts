/** Applies to the picked file, and again to the CSV files that a ZIP expands to. */
export const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * 1024 * 1024;
/** Applies to each CSV file. */
export const MAX_ROW_COUNT = 50_000;
/** The longest name that the server matches. */
export const MAX_NAME_LENGTH = 300;
