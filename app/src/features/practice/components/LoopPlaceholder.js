import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StepBar } from './StepBar';
import { useErrorMessage } from '../../../shared/api';
import {
  ErrorState,
  OfflineState,
  Screen,
  Skeleton,
  SkeletonGroup,
} from '../../../shared/components';
import { useLeaveLoop } from '../hooks/useLeaveLoop';

/** The loop before its attempt has arrived: a skeleton, or `error` with the next step. */
export function LoopPlaceholder({ error, onRetry }) {
  const { t } = useTranslation('practice');
  const getErrorMessage = useErrorMessage();
  const leaveLoop = useLeaveLoop();

  function renderContent() {
    if (!error) {
      return (
        <SkeletonGroup style={styles.skeleton}>
          <Skeleton height={280} radius={20} />
          <Skeleton width={96} height={96} radius={48} />
        </SkeletonGroup>
      );
    }
    if (error.kind === 'offline')
      return <OfflineState message={t('load.offline')} onRetry={onRetry} />;
    if (error.kind === 'refused') {
      return (
        <ErrorState
          message={getErrorMessage(error)}
          action={{ label: t('load.leave'), onPress: leaveLoop }}
        />
      );
    }
    return <ErrorState onRetry={onRetry} />;
  }

  return <Screen header={<StepBar onClose={leaveLoop} />}>{renderContent()}</Screen>;
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, alignItems: 'center', justifyContent: 'space-between', paddingBottom: 80 },
});
