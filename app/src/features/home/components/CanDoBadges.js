import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Pill, Section } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';

export function CanDoBadges({ canDos }) {
  const { t } = useTranslation('home');
  const styles = useStyles();
  return (
    <Section title={t('canDos')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.badges}
      >
        {canDos.map(({ skillTag, skillName, transferSuccesses, requiredSuccesses, achievedAt }) =>
          achievedAt ? (
            <View key={skillTag} accessible role="img" aria-label={t('achieved', { skillName })}>
              <Pill tone="warning" icon="ribbon" label={skillName} />
            </View>
          ) : (
            <Pill
              key={skillTag}
              tone="primary"
              label={`${skillName} ${transferSuccesses}/${requiredSuccesses}`}
            />
          ),
        )}
      </ScrollView>
    </Section>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  scroller: { marginHorizontal: -spacing.gutter },
  badges: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
}));
