import { type ReactNode, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createFormatters } from '../../core/lib';
import { FormattersContext, usePlatform } from '../hooks';
import { createI18n } from '../i18n';

export function LocaleProvider({ children }: { children: ReactNode }): ReactNode {
  const { languageTag } = usePlatform().locale;
  const [i18n] = useState(createI18n);
  const formatters = useMemo(() => createFormatters(languageTag), [languageTag]);
  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}
