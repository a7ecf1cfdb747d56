import { useTranslation } from 'react-i18next';

import {
  Button,
  Header,
  ListCard,
  ListRow,
  NavigationBar,
  RequestErrorNotice,
  Screen,
} from '../../../shared/components';
import { missionsApi } from '../api';

const RULE_ICONS = {
  respect: 'heart-outline',
  privacy: 'eye-off-outline',
  recording: 'lock-closed-outline',
  control: 'shield-outline',
};

export function GroundRulesView({ onClose }) {
  const { t } = useTranslation('missions');
  const [acceptRules, { error, isLoading }] = missionsApi.useAcceptGroundRulesMutation();
  const footer = (
    <>
      <RequestErrorNotice error={error} />
      <Button label={t('rules.accept')} isLoading={isLoading} onPress={() => acceptRules()} />
    </>
  );

  return (
    <Screen header={<NavigationBar onClose={onClose} />} footer={footer}>
      <Header overline={t('rules.overline')} title={t('rules.title')} subtitle={t('rules.intro')} />
      <ListCard>
        {Object.entries(RULE_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`rules.${name}.title`)}
            subtitle={t(`rules.${name}.message`)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
