/**
 * Each loader takes `(services, member)` and resolves to fields of the summary.
 * For an owner, it must count only what belongs to that owner.
 */
const LOADERS_BY_ROLE = {
  owner: [],
  admin: [],
};

export async function loadSummary(services, member) {
  const parts = await Promise.all(
    LOADERS_BY_ROLE[member.role].map(loadPart => loadPart(services, member)),
  );
  return Object.assign({}, ...parts);
}
