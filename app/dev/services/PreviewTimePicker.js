import dayjs from 'dayjs';

import { getFontFamily, useTheme } from '../../src/shared/theme';

/** The browser's time field, with the props of `DeviceTimePicker`. */
export function PreviewTimePicker({ label, value, onChange }) {
  const { colors, radii, spacing, isDark } = useTheme();
  const style = {
    alignSelf: 'center',
    padding: spacing.lg,
    fontFamily: getFontFamily('bold', true),
    fontSize: 30,
    color: colors.heading,
    colorScheme: isDark ? 'dark' : 'light',
    background: colors.headingTint,
    border: 0,
    borderRadius: radii.input,
  };

  function changeTime({ target }) {
    if (!target.value) return;
    const [hour, minute] = target.value.split(':').map(Number);
    onChange(dayjs(value).hour(hour).minute(minute).toDate());
  }

  return (
    <input
      type="time"
      aria-label={label}
      value={dayjs(value).format('HH:mm')}
      onChange={changeTime}
      style={style}
    />
  );
}
