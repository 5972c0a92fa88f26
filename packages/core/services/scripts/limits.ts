export const TIME_LIMIT_SECONDS = 60;
/** Of one query, over all its result sets. */
export const MAX_ROWS = 100_000;
/** Of one query's values as text. */
export const MAX_RESULT_CHARACTERS = 100 * 2 ** 20;
export const MAX_WAITING_QUERIES = 100_000;
export const MAX_LOG_LINES = 1000;
export const MAX_LINE_LENGTH = 4000;
