import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconCircle, Text } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';

function EntryTile({ icon, tone, title, subtitle, href }) {
  const styles = useStyles();
  return (
    <Card
      aria-label={`${title}, ${subtitle}`}
      style={styles.tile}
      onPress={() => router.navigate(href)}
    >
      <IconCircle name={icon} tone={tone} size={40} />
      <View>
        <Text variant="label">{title}</Text>
        <Text variant="small">{subtitle}</Text>
      </View>
    </Card>
  );
}

/** The ways to practise outside the loop, side by side. */
export function EntryTiles() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <EntryTile
        icon="chatbubbles-outline"
        tone="primary"
        title={t('chat:title')}
        subtitle={t('chat:tile')}
        href="/chat"
      />
      <EntryTile
        icon="people-outline"
        tone="neutral"
        title={t('missions:tab')}
        subtitle={t('missions:tile')}
        href="/missions"
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  tile: { flex: 1, gap: spacing.sm },
}));
