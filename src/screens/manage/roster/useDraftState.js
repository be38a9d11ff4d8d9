import { useDispatch, useSelector } from 'react-redux';
import { draftSaved, selectDraft } from '../../../redux/slices/drafts';

/** Returns `[values, update]`, persisted as the draft `key`. `update` merges. */
export function useDraftState(key, defaults) {
  const dispatch = useDispatch();
  const saved = useSelector(state => selectDraft(state, key)?.changes);
  const updateValues = changes =>
    dispatch(draftSaved({ key, changes: { ...saved, ...changes } }));
  return [{ ...defaults, ...saved }, updateValues];
}
