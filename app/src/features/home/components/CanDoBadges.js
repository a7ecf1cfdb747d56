import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pill, Section } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';

export function CanDoBadges({ canDos }) {
  const { t } = useTranslation('home');
  const styles = useStyles();
  return (
    <Section title={t('canDos')}>
      <View style={styles.badges}>
        {canDos.map(({ skillTag, skillName, transferSuccesses, requiredSuccesses, achievedAt }) =>
          achievedAt ? (
            <View
              key={skillTag}
              accessible
              role="img"
              aria-label={t('achieved', { skillName })}
              style={styles.badge}
            >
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
      </View>
    </Section>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  badge: { maxWidth: '100%' },
}));
