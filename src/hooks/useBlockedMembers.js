import { useBlockedMembersQuery } from '../api/blocks';
import { useProfile } from './useProfile';

/** Returns the blocked members query, which is skipped for a visitor. */
export const useBlockedMembers = () =>
  useBlockedMembersQuery({}, { skip: !useProfile() });
