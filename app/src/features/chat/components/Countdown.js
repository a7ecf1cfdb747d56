import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDuration } from '../../../shared/audio';
import { Pill } from '../../../shared/components';
import { useTimeRemaining } from '../../../shared/realtime';

const WARNING_MS = 60_000;
// Leaves time for the upload, so that a turn in progress at the end is in the summary.
const LAST_TURN_MS = 3000;

export function Countdown({ chat: { startedAt, endsAt }, onLastSeconds }) {
  const { t } = useTranslation('chat');
  const remainingMs = useTimeRemaining(endsAt, Date.parse(endsAt) - Date.parse(startedAt));
  const time = formatDuration(remainingMs);

  useEffect(() => {
    if (remainingMs <= LAST_TURN_MS) onLastSeconds();
  }, [onLastSeconds, remainingMs]);

  return (
    <View accessible role="timer" aria-label={t('timeLeft', { time })}>
      <Pill
        icon="time-outline"
        tone={remainingMs <= WARNING_MS ? 'warning' : 'surface'}
        label={time}
      />
    </View>
  );
}
