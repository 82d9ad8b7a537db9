import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { setLanguage } from '../../../core/settings';
import { PickerField } from '../../components';
import { useFeedback, useSettings, useStore } from '../../hooks';
import { LANGUAGES, isLanguage } from '../../i18n';

/** Applies at once rather than on Save, so that the trader can read the rest of the form. */
export function LanguageField(): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const { language } = useSettings();
  const { showActions } = useFeedback();
  const selectedCode = isLanguage(language) ? language : null;
  const actions = [
    { code: null, label: t('settings.deviceLanguage') },
    ...Object.entries(LANGUAGES).map(([code, { name }]) => ({ code, label: name })),
  ].map(({ code, label }) => ({
    label,
    isSelected: code === selectedCode,
    onPress: () => store.runUntrackedCommand(setLanguage, code),
  }));
  return (
    <PickerField
      name="language"
      icon="translate"
      label={t('settings.language')}
      text={actions.find((action) => action.isSelected)?.label}
      onPress={() => showActions({ title: t('settings.language'), actions })}
    />
  );
}
