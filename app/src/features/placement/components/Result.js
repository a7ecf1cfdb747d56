import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  FadeIn,
  Icon,
  ProgressBar,
  ProgressRing,
  Screen,
  Text,
  useIsShortScreen,
} from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { LEVELS } from '../../onboarding';
import { SKILL_ICONS, SKILLS } from '../skills';

const getRank = (level) => LEVELS.indexOf(level) + 1;

function SkillBar({ skill, level }) {
  const { t } = useTranslation('placement');
  const styles = useStyles();
  const name = t(`skills.${skill}`);
  return (
    <View style={styles.skill}>
      <View aria-hidden style={styles.row}>
        <Icon name={SKILL_ICONS[skill]} size={18} />
        <Text variant="small" weight="semibold" color="strong" style={styles.name}>
          {name}
        </Text>
        <Text variant="label" color="primaryText">
          {level}
        </Text>
      </View>
      <ProgressBar label={`${name}: ${level}`} value={getRank(level)} max={LEVELS.length} />
    </View>
  );
}

export function Result({ result, onFinish }) {
  const { t } = useTranslation('placement');
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  const { lang, overallLevel, skillLevels } = result;

  return (
    <Screen
      hasGradient
      contentStyle={styles.content}
      footer={<Button label={t('result.finish')} onPress={onFinish} />}
    >
      <FadeIn style={styles.summary}>
        <Text variant="overline">
          {t('result.overline', { language: t(`common:languages.${lang}`) })}
        </Text>
        <ProgressRing
          label={t('result.overall', { level: overallLevel })}
          value={getRank(overallLevel)}
          max={LEVELS.length}
          size={isShortScreen ? 112 : 156}
          strokeWidth={isShortScreen ? 9 : 12}
          trackColor="edge"
        >
          <Text variant="score" maxFontSizeMultiplier={1.2}>
            {overallLevel}
          </Text>
        </ProgressRing>
        <Text variant="title" role="heading" align="center">
          {t(`common:levels.${overallLevel}`)}
        </Text>
        <Text align="center">{t(`result.meanings.${overallLevel}`)}</Text>
      </FadeIn>
      <Card style={styles.skills}>
        {SKILLS.map((skill) => (
          <SkillBar key={skill} skill={skill} level={skillLevels[skill]} />
        ))}
      </Card>
      <Text variant="small" color="caption" align="center">
        {t('result.note')}
      </Text>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { justifyContent: 'center' },
  summary: { alignItems: 'center', gap: spacing.md, marginTop: spacing.sm },
  skills: { gap: spacing.lg },
  skill: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
}));
