import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Card, ListRow } from '../components';

/**
 * The system's time picker: wheels on iOS, and a row that opens the clock dialog on Android.
 *
 * @param {{label: string, value: Date, onChange: (value: Date) => void}} props
 */
export function DeviceTimePicker({ label, value, onChange }) {
  const { t, i18n } = useTranslation();
  const pickerProps = { mode: 'time', value, onValueChange: (_event, date) => onChange(date) };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="spinner"
        locale={i18n.language}
        accessibilityLabel={label}
        style={styles.wheels}
      />
    );
  }

  const openDialog = () =>
    DateTimePickerAndroid.open({ ...pickerProps, is24Hour: getCalendars()[0].uses24hourClock });
  return (
    <Card isPadded={false}>
      <ListRow
        icon="time-outline"
        title={label}
        value={t('time', { time: value })}
        onPress={openDialog}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });
