import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

import { recordingSchema } from '../../shared/audio';
import { persistSlice } from '../../shared/store';

const EMPTY_DRAFT = { itemKey: null, text: '', recording: null };

/** The unsent answer to the current writing or speaking item. */
const slice = createSlice({
  name: 'placementDraft',
  initialState: EMPTY_DRAFT,
  reducers: {
    draftChanged: (state, { payload: changes }) => ({ ...state, ...changes }),
  },
});

const { draftChanged } = slice.actions;

export const getItemKey = ({ checkId, item }) => `${checkId}/${item.id}`;

export function selectDraft(state, itemKey) {
  const draft = slice.selectSlice(state);
  return draft.itemKey === itemKey ? draft : EMPTY_DRAFT;
}

export const selectPlacementRecording = (state) => slice.selectSlice(state).recording;

export const clearDraft = () => (dispatch, getState, services) => {
  const { recording } = slice.selectSlice(getState());
  if (recording) services.recordingStore.delete(recording.id);
  dispatch(draftChanged(EMPTY_DRAFT));
};

export const changeDraft = (itemKey, changes) => (dispatch, getState) => {
  if (slice.selectSlice(getState()).itemKey !== itemKey) dispatch(clearDraft());
  dispatch(draftChanged({ ...changes, itemKey }));
};

export const placementDraftSlice = persistSlice(slice, {
  version: 1,
  schema: z.object({
    itemKey: z.string().nullable(),
    text: z.string(),
    recording: recordingSchema.nullable(),
  }),
  scope: 'draft',
});
