import { countCategories } from '../categories/queries.js';
import { loadRosterSummary } from '../duty/summary.js';
import { countManagedEvents } from '../events/manage/queries.js';
import { loadNewsSummary } from '../news/manage/queries.js';
import { loadBroadcastSummary } from '../notifications/broadcasts/queries.js';
import { countPendingEdits } from '../pendingEdits/queries.js';
import { countManagedPlaces } from '../places/manage/queries.js';
import { countReportedReviews } from '../reviews/moderation/queries.js';
import { countUnansweredReviews } from '../reviews/ownerReviews.js';

/**
 * Each loader takes `(services, member)` and resolves to fields of the summary.
 * For an owner, it must count only what belongs to that owner.
 */
const LOADERS_BY_ROLE = {
  owner: [
    countManagedPlaces,
    countManagedEvents,
    countPendingEdits,
    countUnansweredReviews,
  ],
  admin: [
    countManagedPlaces,
    countManagedEvents,
    countPendingEdits,
    countCategories,
    loadBroadcastSummary,
    countReportedReviews,
    loadRosterSummary,
    loadNewsSummary,
  ],
};

export async function loadSummary(services, member) {
  const parts = await Promise.all(
    LOADERS_BY_ROLE[member.role].map(loadPart => loadPart(services, member)),
  );
  return Object.assign({}, ...parts);
}
