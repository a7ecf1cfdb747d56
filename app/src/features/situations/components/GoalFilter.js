import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Icon, Text, Touchable } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { GOAL_ICONS, GOALS } from '../../onboarding';

export function GoalFilter({ value, onChange }) {
  const { t } = useTranslation('situations');
  const styles = useStyles();
  // The initial goal comes first, so that it is visible without scrolling.
  const [goals] = useState(() => [value, ...GOALS.filter((goal) => goal !== value)]);

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('goal')}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {goals.map((goal) => {
        const isSelected = goal === value;
        const color = isSelected ? 'primaryText' : 'caption';
        return (
          <Touchable
            key={goal}
            role="radio"
            aria-label={t(`common:goals.${goal}`)}
            aria-checked={isSelected}
            onPress={() => onChange(goal)}
            style={[styles.chip, isSelected && styles.selected]}
          >
            <Icon name={GOAL_ICONS[goal]} size={18} color={color} />
            <Text variant="small" weight="semibold" color={color}>
              {t(`common:goals.${goal}`)}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.gutter, marginBottom: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.round,
  },
  selected: { backgroundColor: colors.primaryTint, borderColor: colors.primaryText },
}));
