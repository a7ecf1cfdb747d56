import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

/**
 * `saveChange(thunk)` resolves to whether the change reached the outbox. It ignores a call during
 * another, and a failed write sets `error`.
 */
export function useItemChange() {
  const dispatch = useDispatch();
  const isSavingRef = useRef(false);
  const [error, setError] = useState(null);

  async function saveChange(thunk) {
    if (isSavingRef.current) return false;
    isSavingRef.current = true;
    setError(null);
    try {
      await dispatch(thunk);
      return true;
    } catch (storageError) {
      setError(storageError);
      return false;
    } finally {
      isSavingRef.current = false;
    }
  }

  return { saveChange, error };
}
