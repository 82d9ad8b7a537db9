import type { i18n } from 'i18next';
import { type ReactNode, createContext, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { type Formatters, createFormatters } from '../../core/lib';
import { DirectionView } from '../components';
import { FormattersContext, usePlatform } from '../hooks';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { type AppLocale, type Catalogue, LANGUAGES, createI18n, resolveLocale } from '../i18n';

interface Localization {
  i18n: i18n;
  formatters: Formatters;
  isLoaded: boolean;
}

interface LanguageControl {
  isLoaded: boolean;
  setLocalization: (localization: Localization) => void;
}

const LanguageControlContext = createContext<LanguageControl | null>(null);

/** Provides the texts, formats and layout direction of the language that a `LanguageGate` below has loaded. */
export function LocaleProvider({ children }: { children: ReactNode }): ReactNode {
  const { languageTags } = usePlatform().locale;
  const [{ i18n, formatters, isLoaded }, setLocalization] = useState(() =>
    createLocalization(resolveLocale('en', languageTags)),
  );
  const control = { isLoaded, setLocalization };
  return (
    <LanguageControlContext value={control}>
      <I18nextProvider i18n={i18n}>
        <FormattersContext value={formatters}>
          <DirectionView direction={i18n.dir()} language={i18n.language} style={{ flex: 1 }}>
            {children}
          </DirectionView>
        </FormattersContext>
      </I18nextProvider>
    </LanguageControlContext>
  );
}

interface LanguageGateProps {
  /** The stored setting. Where the database is unreadable, a loaded language stays and the device's is the default. */
  setting?: string | null;
  children: ReactNode;
}

/** Loads the language, and holds `children` back until the first one has loaded. A later change keeps them mounted. */
export function LanguageGate({ setting, children }: LanguageGateProps): ReactNode {
  const { languageTags } = usePlatform().locale;
  const { isLoaded, setLocalization } = useRequiredContext(LanguageControlContext, 'LanguageControlContext');
  const shouldKeepLanguage = setting === undefined && isLoaded;

  useEffect(() => {
    if (shouldKeepLanguage) return;
    let isCurrent = true;
    const locale = resolveLocale(setting ?? null, languageTags);
    void LANGUAGES[locale.language].loadCatalogue().then(({ default: catalogue }) => {
      if (isCurrent) setLocalization(createLocalization(locale, catalogue));
    });
    return () => {
      isCurrent = false;
    };
  }, [setting, shouldKeepLanguage, languageTags, setLocalization]);

  return isLoaded && children;
}

function createLocalization(locale: AppLocale, catalogue?: Catalogue): Localization {
  return {
    i18n: createI18n(locale, catalogue),
    formatters: createFormatters(locale.dateLocale, locale.numberLocale),
    isLoaded: catalogue !== undefined,
  };
}
