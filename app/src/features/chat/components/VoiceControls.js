import { useTranslation } from 'react-i18next';
import { Switch, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Waveform, useRecorderMeter } from '../../../shared/audio';
import { Icon, Text, Touchable, useIsShortScreen } from '../../../shared/components';
import { createStyles, useTheme } from '../../../shared/theme';
import { handsFreeChanged, selectIsHandsFree } from '../chatSlice';

const MICROPHONE_ICONS = {
  idle: 'mic',
  speaking: 'mic',
  listening: 'arrow-up',
  thinking: 'ellipsis-horizontal',
};

function RoundControl({ icon, label, color, diameter, isMain, style, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.control, isMain && styles.mainControl]}
      {...touchableProps}
    >
      <View style={[styles.circle, { width: diameter, height: diameter }, style]}>
        <Icon name={icon} size={diameter * 0.42} color={color} />
      </View>
      <Text
        variant="caption"
        weight="semibold"
        color="strong"
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Touchable>
  );
}

function LiveWaveform({ recorder }) {
  const { levels } = useRecorderMeter(recorder);
  return <Waveform levels={levels.slice(-20)} height={28} />;
}

function HandsFreeSwitch() {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const styles = useStyles();
  const dispatch = useDispatch();
  return (
    <View style={styles.switch}>
      <Text variant="caption" weight="semibold" maxFontSizeMultiplier={1.3} aria-hidden>
        {t('controls.handsFree')}
      </Text>
      <Switch
        // `Switch` does not translate `aria-label` on iOS.
        accessibilityLabel={t('controls.handsFree')}
        accessibilityHint={t('controls.handsFreeHint')}
        value={useSelector(selectIsHandsFree)}
        trackColor={{ false: colors.controlBorder, true: colors.primary }}
        thumbColor={colors.onFeature}
        onValueChange={(isHandsFree) => {
          dispatch(handsFreeChanged(isHandsFree));
        }}
      />
    </View>
  );
}

export function VoiceControls({ phase, recorder, onMicrophonePress, onType, onEnd }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const [sideDiameter, mainDiameter] = useIsShortScreen() ? [44, 56] : [56, 76];
  return (
    <>
      <View style={styles.statusRow}>
        <View style={styles.waveform}>
          {phase === 'listening' && <LiveWaveform recorder={recorder} />}
        </View>
        <HandsFreeSwitch />
      </View>
      <View style={styles.controls}>
        <RoundControl
          icon="keypad-outline"
          label={t('controls.type')}
          color="heading"
          diameter={sideDiameter}
          style={styles.type}
          onPress={onType}
        />
        <RoundControl
          isMain
          icon={MICROPHONE_ICONS[phase]}
          label={t(`controls.microphone.${phase}`)}
          color="onPrimary"
          diameter={mainDiameter}
          style={styles.microphone}
          isDisabled={phase === 'thinking'}
          onPress={onMicrophonePress}
        />
        <RoundControl
          icon="close"
          label={t('controls.end')}
          color="error"
          diameter={sideDiameter}
          style={styles.end}
          onPress={onEnd}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  statusRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    minHeight: 32,
    marginBottom: spacing.xs,
  },
  waveform: { flex: 1 },
  switch: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  controls: { flexDirection: 'row', alignItems: 'flex-end' },
  control: { flex: 1, alignItems: 'center', gap: spacing.xs + 2 },
  mainControl: { flex: 1.5 },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  type: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  microphone: { backgroundColor: colors.primary },
  end: { backgroundColor: colors.errorTint },
}));
