import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AnswerComposer } from '../../../shared/audio';
import { ConfirmDialog } from '../../../shared/components';
import { useDraft } from '../hooks/useDraft';
import { usePlacementRequest } from '../hooks/usePlacementRequest';
import { skipItem, submitRecording } from '../requests';
import { getSubmitLabelKey } from '../submitLabel';
import { ItemScreen } from './ItemScreen';
import { Prompt } from './Prompt';

const TIME_LIMIT_MS = 30_000;

export function SpeakingItem({ placement, composerProps, onClose }) {
  const { t } = useTranslation('placement');
  const request = usePlacementRequest();
  const [{ recording }, changeDraft] = useDraft(placement);
  const [isSkipVisible, setIsSkipVisible] = useState(false);

  function changeAnswer(changes) {
    request.clearError();
    changeDraft(changes);
  }

  async function skipSpeaking() {
    await request.sendRequest('skip', skipItem(placement));
    setIsSkipVisible(false);
  }

  return (
    <ItemScreen
      placement={placement}
      onClose={onClose}
      error={request.error}
      footer={
        <AnswerComposer
          canType={false}
          answer={{ mode: 'voice', text: '', recording }}
          language={placement.lang}
          timeLimitMs={TIME_LIMIT_MS}
          idleHint={t('speaking.idleHint')}
          submitLabel={t(getSubmitLabelKey(request))}
          isSubmitting={request.pendingName === 'answer'}
          extraAction={{ label: t('speaking.skip'), onPress: () => setIsSkipVisible(true) }}
          onChange={changeAnswer}
          onSubmit={() => request.sendRequest('answer', submitRecording(placement, recording))}
          {...composerProps}
        />
      }
    >
      <Prompt text={placement.item.text} hint={t('speaking.hint')} />
      <ConfirmDialog
        isVisible={isSkipVisible}
        icon="mic-off-outline"
        title={t('speaking.skipTitle')}
        message={t('speaking.skipMessage')}
        confirmLabel={t('speaking.skipConfirm')}
        isLoading={request.pendingName === 'skip'}
        onConfirm={skipSpeaking}
        onCancel={() => setIsSkipVisible(false)}
      />
    </ItemScreen>
  );
}
