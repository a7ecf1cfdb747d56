import { useDispatch, useSelector } from 'react-redux';

import { changeDraft, getItemKey, selectDraft } from '../draftSlice';

/** Returns the stored `{text, recording}` of the current item and a function that changes it. */
export function useDraft(placement) {
  const dispatch = useDispatch();
  const itemKey = getItemKey(placement);
  const draft = useSelector((state) => selectDraft(state, itemKey));
  return [draft, (changes) => dispatch(changeDraft(itemKey, changes))];
}
