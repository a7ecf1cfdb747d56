import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Card, IconCircle, Text } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { draftRemoved, selectDraft } from '../chatDraftsSlice';

function listUnsentTexts({ text, lastTurn }, transcript) {
  const isTurnUnsent = lastTurn && !transcript.some(({ id }) => id === lastTurn.id);
  return [isTurnUnsent && lastTurn.text, text.trim()].filter(Boolean);
}

/** The typed text that is missing from the ended `chat`. Without any, it removes the draft. */
export function UnsentReplies({ chat }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const dispatch = useDispatch();
  const draft = useSelector((state) => selectDraft(state, chat.id));
  const texts = listUnsentTexts(draft, chat.transcript);
  const isEmpty = texts.length === 0;

  useEffect(() => {
    if (isEmpty) dispatch(draftRemoved(chat.id));
  }, [chat.id, dispatch, isEmpty]);

  if (isEmpty) return null;
  return (
    <Card>
      <View style={styles.header}>
        <IconCircle name="create-outline" tone="warning" size={40} />
        <View style={styles.labels}>
          <Text variant="label" role="heading">
            {t('summary.unsent.title')}
          </Text>
          <Text variant="small">{t('summary.unsent.message')}</Text>
        </View>
      </View>
      {texts.map((text, index) => (
        <View key={index} style={styles.reply}>
          <Text selectable color="strong">
            {text}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
  reply: { padding: spacing.md, backgroundColor: colors.headingTint, borderRadius: radii.input },
}));
