import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Pill, useIsShortScreen } from '../../../shared/components';
import { selectIsSendingDelayed } from '../../../shared/outbox';
import { selectReview } from '../reviewSlice';

/** Says that Review is working from the device. Renders nothing while the server is reachable. */
export function UnsyncedPill() {
  const { t } = useTranslation('review');
  const isUnsynced = useSelector(
    (state) => selectIsSendingDelayed(state) || selectReview(state).syncError !== null,
  );
  const label = t(useIsShortScreen() ? 'savedOnDeviceShort' : 'savedOnDevice');
  if (!isUnsynced) return null;
  return <Pill icon="cloud-offline-outline" label={label} style={styles.pill} />;
}

const styles = StyleSheet.create({ pill: { alignSelf: 'center', flexShrink: 1 } });
