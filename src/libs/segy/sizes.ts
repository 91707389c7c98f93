export const TEXT_BYTES = 3200;
export const BINARY_BYTES = 400;
export const FILE_HEADER_BYTES = TEXT_BYTES + BINARY_BYTES;
export const TRACE_HEADER_BYTES = 240;
export const TAPE_LABEL_BYTES = 128;

/** The most trace headers that are scanned. */
export const INVENTORY_BOUND = 250_000;
