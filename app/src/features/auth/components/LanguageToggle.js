import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { SegmentedControl } from '../../../shared/components';
import { LANGUAGE_ENDONYMS } from '../../../shared/i18n';
import { selectUiLang, uiLangSelected } from '../../../shared/session';

const OPTIONS = [
  { value: 'en', label: 'EN', accessibilityLabel: LANGUAGE_ENDONYMS.en },
  { value: 'ko', label: LANGUAGE_ENDONYMS.ko },
];

export function LanguageToggle() {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  return (
    <SegmentedControl
      label={t('languageToggle')}
      options={OPTIONS}
      value={useSelector(selectUiLang)}
      onChange={(uiLang) => dispatch(uiLangSelected(uiLang))}
    />
  );
}
