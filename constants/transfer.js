export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
export const MAX_IMPORT_DEPTH = 32;
