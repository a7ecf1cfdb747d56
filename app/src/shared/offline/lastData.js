import { createSlice } from '@reduxjs/toolkit';
import Constants from 'expo-constants';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod/v3';

import { useCurrentUser } from '../session';
import { persistSlice } from '../store';

// A response that another release stored may lack fields that this release's screens read.
const APP_VERSION = Constants.expoConfig?.version ?? null;

const slice = createSlice({
  name: 'lastData',
  initialState: { byName: {} },
  reducers: {
    dataReceived(state, { payload: { name, ...record } }) {
      state.byName[name] = record;
    },
  },
});

const recordSchema = z.object({
  appVersion: z.string().nullable(),
  userId: z.string(),
  targetLang: z.string().nullable(),
  data: z.object({}).passthrough(),
});

export const lastDataSlice = persistSlice(slice, {
  version: 1,
  schema: z.object({ byName: z.record(z.string(), recordSchema) }),
});

function storeData(name, data) {
  return (dispatch, getState) => {
    const { user } = getState().session;
    if (!user) return;
    const owner = { appVersion: APP_VERSION, userId: user.id, targetLang: user.targetLang };
    dispatch(slice.actions.dataReceived({ name, data, ...owner }));
  };
}

/**
 * Returns a query's `data` and stores it under `name`. While `data` is undefined, returns the
 * stored response if it belongs to the current account and target language.
 */
export function useLastData(name, data) {
  const dispatch = useDispatch();
  const user = useCurrentUser();
  const record = useSelector((state) => (data ? undefined : state.lastData.byName[name]));

  useEffect(() => {
    if (data) dispatch(storeData(name, data));
  }, [data, dispatch, name]);

  const isUsable =
    record?.appVersion === APP_VERSION &&
    record.userId === user?.id &&
    record.targetLang === user.targetLang;
  return data ?? (isUsable ? record.data : undefined);
}
