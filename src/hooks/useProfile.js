import { useSelector } from 'react-redux';

/** Returns the persisted profile, or null when signed out. */
export const useProfile = () => useSelector(state => state.session.profile);
