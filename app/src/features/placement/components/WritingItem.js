import { useTranslation } from 'react-i18next';

import { AnswerComposer } from '../../../shared/audio';
import { useDraft } from '../hooks/useDraft';
import { usePlacementRequest } from '../hooks/usePlacementRequest';
import { skipItem, submitText } from '../requests';
import { getSubmitLabelKey } from '../submitLabel';
import { ItemScreen } from './ItemScreen';
import { Prompt } from './Prompt';

export function WritingItem({ placement, onClose }) {
  const { t } = useTranslation('placement');
  const request = usePlacementRequest();
  const [{ text }, changeDraft] = useDraft(placement);

  const unknownAction = {
    label: t('unknown'),
    isLoading: request.pendingName === 'skip',
    onPress: () => request.send('skip', skipItem(placement)),
  };

  return (
    <ItemScreen
      placement={placement}
      onClose={onClose}
      error={request.error}
      footer={
        <AnswerComposer
          canType={false}
          answer={{ mode: 'text', text, recording: null }}
          language={placement.lang}
          submitLabel={t(getSubmitLabelKey(request))}
          isSubmitting={request.pendingName === 'answer'}
          // It disappears with the first character, so that one tap cannot discard an answer.
          extraAction={text.trim() === '' && unknownAction}
          onChange={changeDraft}
          onSubmit={() => request.send('answer', submitText(placement, text))}
        />
      }
    >
      <Prompt text={placement.item.text} hint={t('writing.hint')} />
    </ItemScreen>
  );
}
