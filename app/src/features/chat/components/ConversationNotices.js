import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../../shared/api';
import { MicrophonePrompt } from '../../../shared/audio';
import { Notice } from '../../../shared/components';
import { isTurnInFlight } from '../conversation/conversationMachine';

function TurnNotice({ turn, onRetry }) {
  const { t } = useTranslation('chat');
  const getErrorMessage = useErrorMessage();
  if (turn.isHeld) {
    return (
      <Notice
        icon="pause-circle"
        title={t('notices.held.title')}
        message={t('notices.held.message')}
        action={{ label: t('notices.held.send'), onPress: onRetry }}
      />
    );
  }
  if (!turn.error) return null;
  const isProviderError = turn.error.code === 'feedback_unavailable';
  return (
    <Notice
      tone="error"
      title={isProviderError ? t('notices.failed.title') : getErrorMessage(turn.error)}
      message={t('notices.failed.message')}
      action={{ label: t('common:retry'), onPress: onRetry }}
    />
  );
}

/** What keeps the conversation from continuing, shown under the last line. The most urgent is last. */
export function ConversationNotices({ state, recorderStatus, isTyping, onRetry }) {
  const { t } = useTranslation('chat');
  const getErrorMessage = useErrorMessage();
  const isMicrophoneNeeded = !isTyping && !state.isReconnecting && !isTurnInFlight(state);
  return (
    <>
      {isMicrophoneNeeded && recorderStatus === 'denied' && (
        <MicrophonePrompt message={t('audio:denied.messageWithTyping')} />
      )}
      {isMicrophoneNeeded && recorderStatus === 'failed' && (
        <Notice tone="error" icon="mic-off" message={t('notices.microphoneFailed')} />
      )}
      {state.audioErrorCode && recorderStatus !== 'recording' && (
        <Notice
          tone="warning"
          icon="ear"
          message={getErrorMessage({ kind: 'refused', code: state.audioErrorCode })}
        />
      )}
      {state.turn && <TurnNotice turn={state.turn} onRetry={onRetry} />}
      {state.isReconnecting && (
        <Notice
          tone="warning"
          icon="cloud-offline"
          title={t('notices.reconnecting.title')}
          message={t('notices.reconnecting.message')}
        />
      )}
    </>
  );
}
