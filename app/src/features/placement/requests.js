// Thunks that resolve to the server's `Placement`. On an `ApiError` they reject and keep the draft.
import { MISSING_RECORDING_ERROR, UNUSABLE_AUDIO_CODES } from '../../shared/audio';
import { placementApi } from './api';
import { clearDraft } from './draftSlice';

const { endpoints, util } = placementApi;

const sendRequest = (endpoint, requestArguments) => async (dispatch) => {
  const request = endpoint.initiate(requestArguments, { track: false });
  const placement = await dispatch(request).unwrap();
  dispatch(util.updateQueryData('getPlacement', undefined, () => placement));
  dispatch(clearDraft());
  return placement;
};

export const startCheck = (id) => sendRequest(endpoints.startPlacementCheck, { id });

export const submitChoices = ({ checkId, item }, choices) =>
  sendRequest(endpoints.submitPlacementChoices, {
    checkId,
    choiceAnswerRequest: { itemId: item.id, choices },
  });

export const submitText = ({ checkId, item }, text) =>
  sendRequest(endpoints.submitPlacementText, {
    checkId,
    writtenAnswerRequest: { itemId: item.id, text },
  });

export const skipItem = ({ checkId, item }) =>
  sendRequest(endpoints.skipPlacementItem, { checkId, itemRequest: { itemId: item.id } });

export function submitRecording({ checkId, item }, recording) {
  return async (dispatch, getState, { recordingStore }) => {
    try {
      const audio = await recordingStore.getUploadPart(recording.id);
      if (!audio) throw MISSING_RECORDING_ERROR;
      const form = new FormData();
      form.append('itemId', item.id);
      form.append('audio', audio);
      return await dispatch(
        sendRequest(endpoints.submitPlacementRecording, { checkId, spokenAnswerRequest: form }),
      );
    } catch (error) {
      // The same audio would be refused again, so the recorder returns.
      if (UNUSABLE_AUDIO_CODES.includes(error.code)) dispatch(clearDraft());
      throw error;
    }
  };
}
