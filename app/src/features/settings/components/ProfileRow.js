import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateProfileMutation } from '../../../shared/api';
import { BottomSheet, Button, ListRow, RequestErrorNotice, Text } from '../../../shared/components';

/**
 * A row for one field of the profile, with a sheet that edits and saves it.
 *
 * @param {object} props
 * @param {'targetLang' | 'goal' | 'dailyTarget'} props.field
 * @param {string} props.valueLabel The text for `savedValue`.
 * @param {import('react').ComponentType} props.Picker One of the onboarding questions.
 */
export function ProfileRow({ field, icon, savedValue, valueLabel, Picker }) {
  const { t } = useTranslation('settings');
  const [updateProfile, { error, isLoading, reset }] = useUpdateProfileMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [value, setValue] = useState(savedValue);
  const title = t(`${field}.title`);

  function openSheet() {
    reset();
    setValue(savedValue);
    setIsSheetVisible(true);
  }

  async function saveValue() {
    if (value !== savedValue && (await updateProfile({ [field]: value })).error) return;
    setIsSheetVisible(false);
  }

  return (
    <>
      <ListRow icon={icon} title={title} value={valueLabel} onPress={openSheet} />
      <BottomSheet
        isVisible={isSheetVisible}
        title={title}
        onClose={() => setIsSheetVisible(false)}
        footer={
          <>
            <RequestErrorNotice error={error} />
            <Button label={t('save')} isLoading={isLoading} onPress={saveValue} />
          </>
        }
      >
        <Text variant="small">{t(`${field}.description`)}</Text>
        <Picker hasMascot={false} value={value} onChange={setValue} />
      </BottomSheet>
    </>
  );
}
