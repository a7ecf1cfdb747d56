import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { BottomSheet, ListRow, OptionCard, Text } from '../../../shared/components';
import { LANGUAGE_ENDONYMS, LANGUAGES } from '../../../shared/i18n';
import { selectUiLang, uiLangSelected } from '../../../shared/session';
import { useTheme } from '../../../shared/theme';

export function InterfaceLanguageRow() {
  const { t } = useTranslation('settings');
  const { spacing } = useTheme();
  const dispatch = useDispatch();
  const uiLang = useSelector(selectUiLang);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectLanguage(language) {
    dispatch(uiLangSelected(language));
    setIsSheetVisible(false);
  }

  return (
    <>
      <ListRow
        icon="language-outline"
        title={t('uiLang.title')}
        value={LANGUAGE_ENDONYMS[uiLang]}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('uiLang.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        <Text variant="small">{t('uiLang.description')}</Text>
        <View role="radiogroup" aria-label={t('uiLang.title')} style={{ gap: spacing.md }}>
          {LANGUAGES.map((language) => (
            <OptionCard
              key={language}
              title={LANGUAGE_ENDONYMS[language]}
              isSelected={language === uiLang}
              onPress={() => selectLanguage(language)}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}
