import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

import { persistSlice } from '../../shared/store';

const draftSchema = z.object({
  // The composer's value.
  text: z.string(),
  // The last typed turn. The chat can end before the server has stored it.
  lastTurn: z.object({ id: z.string(), text: z.string() }).nullable(),
});

const EMPTY_DRAFT = { text: '', lastTurn: null };

const slice = createSlice({
  name: 'chatDrafts',
  initialState: { draftsByChatId: {} },
  reducers: {
    draftChanged({ draftsByChatId }, { payload: { chatId, text } }) {
      draftsByChatId[chatId] = { ...EMPTY_DRAFT, ...draftsByChatId[chatId], text };
    },
    draftSent({ draftsByChatId }, { payload: { chatId, turn } }) {
      draftsByChatId[chatId] = { text: '', lastTurn: turn };
    },
    draftRemoved({ draftsByChatId }, { payload: chatId }) {
      delete draftsByChatId[chatId];
    },
  },
  selectors: { selectDraft: (state, chatId) => state.draftsByChatId[chatId] ?? EMPTY_DRAFT },
});

export const { draftChanged, draftRemoved, draftSent } = slice.actions;
export const { selectDraft } = slice.selectors;

export const chatDraftsSlice = persistSlice(slice, {
  version: 1,
  schema: z.object({ draftsByChatId: z.record(z.string(), draftSchema) }),
  scope: 'draft',
});
