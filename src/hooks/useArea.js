import { useSelector } from 'react-redux';
import { selectHome } from '../api/home';

/** Undefined until the home query has data; always defined inside `QueryView`. */
export const useArea = () => useSelector(state => selectHome(state)?.area);
