import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  Divider,
  Kkachi,
  OptionCard,
  Stepper,
  Text,
  useIsShortScreen,
} from '../../../shared/components';
import { LANGUAGES } from '../../../shared/i18n';
import { createStyles } from '../../../shared/theme';
import { DAILY_TARGET, GOAL_ICONS, GOALS } from '../profileOptions';

const LANGUAGE_GLYPHS = { en: 'Aa', ko: '가' };

function Mascot({ pose }) {
  const styles = useStyles();
  if (useIsShortScreen()) return null;
  return (
    <View style={styles.mascot}>
      <Kkachi pose={pose} size={140} />
    </View>
  );
}

export function TargetLanguageQuestion({ value, onChange, hasMascot = true }) {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.options}>
      {hasMascot && <Mascot pose="listening" />}
      {LANGUAGES.map((language) => (
        <OptionCard
          key={language}
          title={t(`common:languages.${language}`)}
          description={t(`targetLang.descriptions.${language}`)}
          isSelected={language === value}
          onPress={() => onChange(language)}
          leading={
            <View style={[styles.glyph, language === value && styles.selectedGlyph]}>
              <Text variant="subheading" color="primaryText" allowFontScaling={false}>
                {LANGUAGE_GLYPHS[language]}
              </Text>
            </View>
          }
        />
      ))}
    </View>
  );
}

export function GoalQuestion({ value, onChange }) {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  return (
    <View role="radiogroup" style={isShortScreen ? styles.compactOptions : styles.options}>
      {GOALS.map((goal) => (
        <OptionCard
          key={goal}
          icon={GOAL_ICONS[goal]}
          title={t(`common:goals.${goal}`)}
          description={t(`goal.descriptions.${goal}`)}
          isSelected={goal === value}
          onPress={() => onChange(goal)}
        />
      ))}
    </View>
  );
}

function getPace(dailyTarget) {
  if (dailyTarget <= 2) return 'light';
  return dailyTarget <= 5 ? 'steady' : 'intense';
}

export function DailyTargetQuestion({ value, onChange, hasMascot = true }) {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  const pace = getPace(value);
  return (
    <View style={styles.options}>
      {hasMascot && <Mascot pose={pace === 'intense' ? 'celebrating' : 'idle'} />}
      <Card style={styles.stepperCard}>
        <Stepper
          label={t('dailyTarget.label')}
          unit={t('dailyTarget.unit', { count: value })}
          value={value}
          min={DAILY_TARGET.min}
          max={DAILY_TARGET.max}
          onChange={onChange}
        />
        <Divider />
        <Text variant="small" weight="semibold" color="primaryText" align="center">
          {t(`dailyTarget.paces.${pace}`)}
        </Text>
      </Card>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  options: { gap: spacing.md },
  compactOptions: { gap: spacing.sm },
  mascot: {
    alignSelf: 'center',
    marginVertical: spacing.lg,
    padding: spacing.xl,
    backgroundColor: colors.primaryTint,
    borderRadius: radii.round,
  },
  glyph: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryTint,
    borderRadius: radii.round,
  },
  selectedGlyph: { backgroundColor: colors.surface },
  stepperCard: { gap: spacing.lg, paddingTop: spacing.xl },
}));
