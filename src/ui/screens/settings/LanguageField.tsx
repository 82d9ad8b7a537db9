import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { setLanguage } from '../../../core/settings';
import { OptionField } from '../../components';
import { useSettings, useStore } from '../../hooks';
import { LANGUAGES, isLanguage } from '../../i18n';

/** Applies at once rather than on Save, so that the trader can read the rest of the form. */
export function LanguageField(): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const { language } = useSettings();
  const options = [
    { value: null, label: t('settings.deviceLanguage') },
    ...Object.entries(LANGUAGES).map(([code, { name }]) => ({ value: code, label: name })),
  ];

  return (
    <OptionField
      name="language"
      icon="translate"
      label={t('settings.language')}
      options={options}
      value={isLanguage(language) ? language : null}
      onChange={(code) => store.runUntrackedCommand(setLanguage, code)}
    />
  );
}
