import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Card,
  RequestErrorState,
  Screen,
  Skeleton,
  SkeletonGroup,
  SkeletonText,
} from '../../../shared/components';
import { navigateBack } from '../../../shared/navigation';
import { LoopHeader } from './LoopHeader';

/** The loop before its attempt has arrived: a skeleton, or `error` with the next step. */
export function LoopPlaceholder({ error, onRetry }) {
  const { t } = useTranslation('practice');
  const nextStepProps =
    error?.kind === 'refused'
      ? { action: { label: t('backToHome'), onPress: navigateBack } }
      : { onRetry };

  return (
    <Screen header={<LoopHeader onClose={navigateBack} />}>
      {error ? (
        <RequestErrorState error={error} {...nextStepProps} />
      ) : (
        <SkeletonGroup style={styles.skeleton}>
          <Card>
            <Skeleton width={48} height={48} radius={24} />
            <SkeletonText />
            <Skeleton width="70%" height={56} />
            <Skeleton height={44} />
          </Card>
          <Skeleton width={96} height={96} radius={48} style={styles.recordButton} />
        </SkeletonGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, justifyContent: 'space-between', paddingBottom: 80 },
  recordButton: { alignSelf: 'center' },
});
