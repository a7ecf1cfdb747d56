import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RequestErrorState, Screen, Skeleton, SkeletonGroup } from '../../../shared/components';
import { navigateBack } from '../../../shared/navigation';
import { StepBar } from './StepBar';

/** The loop before its attempt has arrived: a skeleton, or `error` with the next step. */
export function LoopPlaceholder({ error, onRetry }) {
  const { t } = useTranslation('practice');
  const nextStepProps =
    error?.kind === 'refused'
      ? { action: { label: t('backToHome'), onPress: navigateBack } }
      : { onRetry };

  return (
    <Screen header={<StepBar onClose={navigateBack} />}>
      {error ? (
        <RequestErrorState error={error} {...nextStepProps} />
      ) : (
        <SkeletonGroup style={styles.skeleton}>
          <Skeleton height={280} radius={20} />
          <Skeleton width={96} height={96} radius={48} />
        </SkeletonGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, alignItems: 'center', justifyContent: 'space-between', paddingBottom: 80 },
});
