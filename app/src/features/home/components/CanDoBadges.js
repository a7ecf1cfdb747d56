import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Pill, Section, Touchable } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { openCanDo } from '../../progress';

function CanDoBadge({ canDo }) {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const { skillTag, skillName, transferSuccesses, requiredSuccesses, achievedAt } = canDo;
  const progressLabel = `${skillName} ${transferSuccesses}/${requiredSuccesses}`;
  return (
    <Touchable
      aria-label={achievedAt ? t('achieved', { skillName }) : progressLabel}
      style={styles.badge}
      onPress={() => openCanDo(skillTag)}
    >
      {achievedAt ? (
        <Pill tone="warning" icon="ribbon" label={skillName} />
      ) : (
        <Pill tone="primary" label={progressLabel} />
      )}
    </Touchable>
  );
}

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
        {canDos.map((canDo) => (
          <CanDoBadge key={canDo.skillTag} canDo={canDo} />
        ))}
      </ScrollView>
    </Section>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  scroller: { marginHorizontal: -spacing.gutter, marginVertical: -spacing.sm },
  badge: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  badges: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
}));
