import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, IconCircle, Text, useAnnouncement } from '../components';
import { useServices } from '../services';
import { createStyles } from '../theme';

/** Shown in place of the recorder while the microphone permission is denied. */
export function MicrophonePrompt({ message }) {
  const { t } = useTranslation('audio');
  const { openSystemSettings } = useServices();
  const styles = useStyles();
  useAnnouncement(t('denied.title'));
  return (
    <Card>
      <View role="alert" style={styles.row}>
        <IconCircle name="mic-off-outline" tone="warning" />
        <View style={styles.labels}>
          <Text variant="label">{t('denied.title')}</Text>
          <Text variant="small">{message ?? t('denied.message')}</Text>
        </View>
      </View>
      <Button label={t('denied.openSettings')} onPress={() => openSystemSettings()} />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  labels: { flex: 1 },
}));
