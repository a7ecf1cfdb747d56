import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconCircle, Section, Text } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';

const STEP_ICONS = {
  say: 'mic-outline',
  think: 'bulb-outline',
  rebuild: 'construct-outline',
  live: 'flash-outline',
};

/** Explains the loop to a learner who has not finished one. */
export function LoopGuide() {
  const { t } = useTranslation('home');
  const styles = useStyles();
  return (
    <Section title={t('guide.title')}>
      <Card>
        {Object.entries(STEP_ICONS).map(([step, icon]) => (
          <View key={step} accessible style={styles.step}>
            <IconCircle name={icon} size={40} />
            <View style={styles.labels}>
              <Text variant="small" weight="semibold" color="strong">
                {t(`practice:steps.${step}`)}
              </Text>
              <Text variant="small">{t(`guide.${step}`)}</Text>
            </View>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
}));
