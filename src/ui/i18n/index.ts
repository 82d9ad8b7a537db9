import 'intl-pluralrules';
import { type TFunction, createInstance, type i18n } from 'i18next';
import { isAppError, isolateText } from '../../core/lib';
import { en } from './en';
import { type AppLocale, type Catalogue, resolveLocale } from './languages';

export * from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(
  { language, numberLocale }: AppLocale = resolveLocale('en', []),
  catalogue: Catalogue = en,
): i18n {
  const instance = createInstance();
  const direction = instance.dir(language);
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, [language]: { translation: catalogue } },
    initAsync: false,
    // Replaces HTML escaping, which React and the document templates do themselves.
    interpolation: { escape: (value) => isolateText(value, direction) },
  });
  const numberFormat = new Intl.NumberFormat(numberLocale);
  instance.services.formatter?.add('number', (value: number) => numberFormat.format(value));
  return instance;
}

/** Returns the trader's message for any thrown value. */
export function translateError(t: TFunction, error: unknown): string {
  if (isAppError(error)) {
    const translateKey = t as (key: string, parameters: object) => string;
    return translateKey(`errors.${error.code}`, error.parameters);
  }
  const detail = error instanceof Error ? error.message : String(error);
  return /disk is full|no space left/i.test(detail)
    ? t('common.storageFull')
    : t('common.unexpectedError', { detail });
}
