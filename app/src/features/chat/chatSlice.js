import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

import { persistSlice } from '../../shared/store';

const slice = createSlice({
  name: 'chat',
  initialState: { isHandsFree: false },
  reducers: {
    handsFreeChanged(state, { payload: isHandsFree }) {
      state.isHandsFree = isHandsFree;
    },
  },
  selectors: { selectIsHandsFree: (state) => state.isHandsFree },
});

export const { handsFreeChanged } = slice.actions;
export const { selectIsHandsFree } = slice.selectors;

export const chatSlice = persistSlice(slice, {
  version: 1,
  schema: z.object({ isHandsFree: z.boolean() }),
});
