// SQL that several subjects share.

/** The finished missions from one day to another. */
export const DRIVEN = "day between ? and ? and status = 'completed'";
export const NEWEST_FIRST = "start_at desc, missions.id desc";
export const BY_NAME = "name collate nocase";
