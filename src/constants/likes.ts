/** The number of likes that sending a like spends. */
export const LIKE_COST = 1;
