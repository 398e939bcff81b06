/** A longer query matches nothing and teaches nothing. */
export const MAX_QUERY_LENGTH = 256;
