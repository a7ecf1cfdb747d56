import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useRecorder } from '../../../shared/audio';
import { useRealtime } from '../../../shared/realtime';
import { useServices } from '../../../shared/services';
import { selectIsHandsFree } from '../chatSlice';
import { createConversation } from '../conversation/conversationService';
import { TURN_TIME_LIMIT_MS } from '../conversation/pacing';
import { createRequests } from '../conversation/requests';

/** One chat for the life of the component. Only the first `chatId` and `situationId` are used. */
export function useConversation({ chatId, situationId }) {
  const dispatch = useDispatch();
  const realtime = useRealtime();
  const { recordingStore } = useServices();
  const isHandsFree = useSelector(selectIsHandsFree);
  const { recorder, status: recorderStatus } = useRecorder({ timeLimitMs: TURN_TIME_LIMIT_MS });
  const [conversation] = useState(() => {
    const requests = createRequests({ dispatch, recordingStore, chatId, situationId });
    return createConversation({ chatId, realtime, recorder, recordingStore, requests });
  });
  const state = useSyncExternalStore(conversation.subscribe, conversation.getState);

  useEffect(() => conversation.setOptions({ isHandsFree }), [conversation, isHandsFree]);

  useEffect(() => {
    conversation.loadChat();
    // An incoming call makes iOS `inactive` and Android `background`.
    const subscription = AppState.addEventListener('change', (appState) =>
      conversation.setOptions({ isForeground: appState === 'active' }),
    );
    return () => {
      subscription.remove();
      conversation.stop();
    };
  }, [conversation]);

  return { conversation, state, recorder, recorderStatus };
}
