import 'intl-pluralrules';
import { type TFunction, createInstance, type i18n } from 'i18next';
import { isAppError } from '../../core/lib';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // React and the document templates escape text themselves.
    interpolation: { escapeValue: false },
  });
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
