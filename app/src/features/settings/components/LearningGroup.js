import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../shared/components';
import {
  DailyTargetQuestion,
  GOAL_ICONS,
  GoalQuestion,
  TargetLanguageQuestion,
} from '../../onboarding';
import { openPlacement } from '../../placement';
import { ProfileRow } from './ProfileRow';
import { SettingsGroup } from './SettingsGroup';

export function LearningGroup({ user: { targetLang, goal, dailyTarget, level } }) {
  const { t } = useTranslation('settings');
  return (
    <SettingsGroup title={t('groups.learning')}>
      <ProfileRow
        field="targetLang"
        icon="chatbubbles-outline"
        savedValue={targetLang}
        valueLabel={t(`common:languages.${targetLang}`)}
        Picker={TargetLanguageQuestion}
      />
      <ProfileRow
        field="goal"
        icon={GOAL_ICONS[goal]}
        savedValue={goal}
        valueLabel={t(`common:goals.${goal}`)}
        Picker={GoalQuestion}
      />
      <ProfileRow
        field="dailyTarget"
        icon="flag-outline"
        savedValue={dailyTarget}
        valueLabel={t('dailyTarget.value', { count: dailyTarget })}
        Picker={DailyTargetQuestion}
      />
      <ListRow
        icon="speedometer-outline"
        title={t('placement')}
        value={level}
        onPress={openPlacement}
      />
    </SettingsGroup>
  );
}
