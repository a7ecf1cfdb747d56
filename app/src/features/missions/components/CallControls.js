import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle, Text, Touchable, useIsShortScreen } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';

/** With `isOn` it is a switch. */
function Control({ icon, label, isOn, tone = isOn ? 'callActive' : 'call', onPress }) {
  const styles = useStyles();
  const size = useIsShortScreen() ? 46 : 60;
  const switchProps = isOn === undefined ? {} : { role: 'switch', 'aria-checked': isOn };
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.control} {...switchProps}>
      <IconCircle name={icon} tone={tone} size={size} />
      <Text variant="caption" weight="semibold" color="onFeature" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

export function CallControls({ call, state: { isMuted, isSpeakerOn }, onReport, onLeave }) {
  const { t } = useTranslation('missions');
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Control
        icon={isMuted ? 'mic-off' : 'mic-off-outline'}
        label={t('call.mute')}
        isOn={isMuted}
        onPress={() => call.setMuted(!isMuted)}
      />
      <Control
        icon={isSpeakerOn ? 'volume-high' : 'volume-high-outline'}
        label={t('call.speaker')}
        isOn={isSpeakerOn}
        onPress={() => call.setSpeakerOn(!isSpeakerOn)}
      />
      <Control icon="shield-outline" label={t('call.report')} onPress={onReport} />
      <Control icon="exit-outline" tone="callDanger" label={t('call.leave')} onPress={onLeave} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row' },
  control: { flex: 1, alignItems: 'center', gap: spacing.xs + 2 },
}));
