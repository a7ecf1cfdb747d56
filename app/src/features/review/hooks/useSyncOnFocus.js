import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { syncRequested } from '../reviewSlice';

/** Fetches the changes of other devices whenever the screen gains focus. */
export function useSyncOnFocus() {
  const dispatch = useDispatch();
  useFocusEffect(
    useCallback(() => {
      dispatch(syncRequested());
    }, [dispatch]),
  );
}
