import { hasRole } from '@civar/domain/roles';
import { useProfile } from '../hooks/useProfile';

export const useHasRole = minimumRole => hasRole(useProfile(), minimumRole);

/** Renders `children` for `minimumRole` and above, and otherwise `fallback`. */
export default function RoleGate({ minimumRole, fallback = null, children }) {
  return useHasRole(minimumRole) ? children : fallback;
}
