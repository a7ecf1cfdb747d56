import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { BottomSheet, Button, ListRow, Notice, Text } from '../../../shared/components';
import { useServices } from '../../../shared/services';
import { reminderDisabled, reminderEnabled, selectReminder } from '../reminderSlice';
import { useReminderPermission } from '../useReminderPermission';

export function ReminderRow() {
  const { t } = useTranslation('reminder');
  const dispatch = useDispatch();
  const { reminderScheduler, openSystemSettings, TimePicker } = useServices();
  const { isEnabled, hour, minute } = useSelector(selectReminder);
  const [permission, setPermission] = useReminderPermission(isEnabled);
  // Null while the sheet is closed.
  const [selectedTime, setSelectedTime] = useState(null);
  const savedTime = dayjs().hour(hour).minute(minute).toDate();
  const isDenied = permission === 'denied';
  const isBlocked = isEnabled && permission !== null && permission !== 'granted';
  const statusLabel = isEnabled ? t('common:time', { time: savedTime }) : t('off');

  const closeSheet = () => setSelectedTime(null);

  async function enableReminder() {
    const isGranted = (await reminderScheduler.requestPermission(t('title'))) === 'granted';
    setPermission(isGranted ? 'granted' : 'denied');
    if (!isGranted) return;
    dispatch(reminderEnabled({ hour: selectedTime.getHours(), minute: selectedTime.getMinutes() }));
    closeSheet();
  }

  function disableReminder() {
    dispatch(reminderDisabled());
    closeSheet();
  }

  const footer = (
    <>
      {isDenied ? (
        <Button label={t('denied.action')} onPress={() => openSystemSettings()} />
      ) : (
        <Button label={t(isEnabled ? 'save' : 'enable')} onPress={enableReminder} />
      )}
      {isEnabled && <Button variant="text" label={t('disable')} onPress={disableReminder} />}
    </>
  );

  return (
    <>
      <ListRow
        icon={isBlocked ? 'notifications-off-outline' : 'notifications-outline'}
        tone={isBlocked ? 'warning' : 'primary'}
        title={t('title')}
        subtitle={isBlocked ? t('denied.title') : undefined}
        value={isBlocked ? undefined : statusLabel}
        onPress={() => setSelectedTime(savedTime)}
      />
      <BottomSheet
        isVisible={selectedTime !== null}
        title={t('title')}
        footer={footer}
        onClose={closeSheet}
      >
        <Text variant="small">{t('description')}</Text>
        {isDenied ? (
          <Notice tone="warning" title={t('denied.title')} message={t('denied.message')} />
        ) : (
          <TimePicker
            label={t('time')}
            value={selectedTime ?? savedTime}
            onChange={setSelectedTime}
          />
        )}
      </BottomSheet>
    </>
  );
}
