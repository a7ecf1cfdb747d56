import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

import { getDeviceLanguage, LANGUAGES } from '../i18n';
import { persistSlice } from '../store';
import { selectCurrentUser } from './sessionSlice';

const slice = createSlice({
  name: 'preferences',
  initialState: { uiLang: null },
  reducers: {
    uiLangSelected(state, { payload: uiLang }) {
      state.uiLang = uiLang;
    },
  },
});

export const { uiLangSelected } = slice.actions;

/** A choice made on this device comes first, then the account's language, then the system's. */
export const selectUiLang = (state) =>
  state.preferences.uiLang ?? selectCurrentUser(state)?.uiLang ?? getDeviceLanguage();

export const preferencesSlice = persistSlice(slice, {
  version: 1,
  schema: z.object({ uiLang: z.enum(LANGUAGES).nullable() }),
  scope: 'device',
});
