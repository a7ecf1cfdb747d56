import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createId, useSkipPlacementMutation } from '../../../shared/api';
import {
  ActionRow,
  Button,
  Header,
  Kkachi,
  ListCard,
  ListRow,
  NavigationBar,
  Notice,
  RequestErrorNotice,
  Screen,
  useIsShortScreen,
} from '../../../shared/components';
import { usePlacementRequest } from '../hooks/usePlacementRequest';
import { startCheck } from '../requests';
import { SKILL_ICONS, SKILLS } from '../skills';

/** What the check holds, with the ways to start, resume and skip it. */
export function Intro({ placement, onOpenCheck, onBack }) {
  const { t } = useTranslation('placement');
  const isShortScreen = useIsShortScreen();
  const [checkId] = useState(createId);
  const { sendRequest, pendingName, error, clearError } = usePlacementRequest();
  const [skipPlacement, skipRequest] = useSkipPlacementMutation();
  const { lang, item, itemCount, result } = placement;

  async function startNewCheck() {
    skipRequest.reset();
    if (await sendRequest('start', startCheck(checkId))) onOpenCheck();
  }

  function skipCheck() {
    clearError();
    skipPlacement();
  }

  if (skipRequest.isSuccess) return <Redirect href="/" />;

  const isStarting = pendingName === 'start';
  const secondaryActions = [
    item && { label: t('intro.restart'), isLoading: isStarting, onPress: startNewCheck },
    result
      ? { label: t('intro.keepLevel', { level: result.overallLevel }), onPress: onBack }
      : { label: t('intro.skip'), isLoading: skipRequest.isLoading, onPress: skipCheck },
  ];

  return (
    <Screen
      hasGradient
      header={<NavigationBar onBack={onBack} />}
      footer={
        <>
          <RequestErrorNotice error={error ?? skipRequest.error} />
          {item ? (
            <Button
              label={t('intro.resume')}
              detail={t('progress', { number: item.number, total: itemCount })}
              isDisabled={isStarting}
              onPress={onOpenCheck}
            />
          ) : (
            <Button label={t('intro.start')} isLoading={isStarting} onPress={startNewCheck} />
          )}
          <ActionRow actions={secondaryActions} />
        </>
      }
    >
      {!isShortScreen && (
        <View style={styles.mascot}>
          <Kkachi pose="listening" size={104} />
        </View>
      )}
      <Header
        overline={t('overline', { language: t(`common:languages.${lang}`) })}
        title={t(result ? 'intro.retakeTitle' : 'intro.title')}
        subtitle={t('intro.subtitle', { total: itemCount })}
      />
      <ListCard>
        {SKILLS.map((skill) => (
          <ListRow
            key={skill}
            icon={SKILL_ICONS[skill]}
            title={t(`skills.${skill}`)}
            subtitle={t(`intro.skills.${skill}`)}
          />
        ))}
      </ListCard>
      <Notice
        message={result ? t('intro.retakeNote', { level: result.overallLevel }) : t('intro.note')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ mascot: { alignItems: 'center' } });
