/**
 * The hub's tiles. `title` is a translation key, `route` holds the `navigate`
 * arguments, and `roles` lists who sees the tile. `summary` is the response of
 * GET /manage/summary.
 */

/** Queues. `getCount(summary)` returns how many items are waiting. */
export const WAITING_ENTRIES = [];

/** Sections. `getHint(summary, t, dates)` returns the line under the title. */
export const CONTENT_ENTRIES = [];
