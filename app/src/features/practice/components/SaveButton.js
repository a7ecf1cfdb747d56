import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../shared/components';

/** The bookmark that adds `text` to Review or removes it. `onChange` receives the new state. */
export function SaveButton({ text, isSaved, onChange }) {
  const { t } = useTranslation('practice');
  return (
    <IconButton
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      color="primaryText"
      label={t(isSaved ? 'feedback.unsave' : 'feedback.save', { text })}
      onPress={() => onChange(!isSaved)}
    />
  );
}
