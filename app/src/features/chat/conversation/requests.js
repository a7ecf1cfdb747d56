import { MISSING_RECORDING_ERROR } from '../../../shared/audio';
import { sendRequest } from '../api';

/** Returns the HTTP calls of one chat. Each resolves to the chat or rejects with an `ApiError`. */
export function createRequests({ dispatch, recordingStore, chatId, situationId }) {
  return {
    startChat: () => dispatch(sendRequest('startChat', { id: chatId, situationId })),
    async uploadRecording(turn) {
      const audio = await recordingStore.getUploadPart(turn.recordingId);
      if (!audio) throw MISSING_RECORDING_ERROR;
      const form = new FormData();
      form.append('turnId', turn.id);
      form.append('audio', audio);
      return dispatch(sendRequest('submitChatRecording', { chatId, recordedTurnRequest: form }));
    },
  };
}
