/** Each role has the permissions of the roles before it. */
export const ROLE_ORDER = ['anyone', 'member', 'owner', 'admin'];

export const hasRole = (profile, minimumRole) =>
  ROLE_ORDER.indexOf(profile?.role ?? 'anyone') >=
  ROLE_ORDER.indexOf(minimumRole);
