import { en } from './en';

export interface Catalogue {
  [key: string]: string | Catalogue;
}

interface LanguageDefinition {
  /** In the language itself. */
  name: string;
  loadCatalogue: () => Promise<{ default: Catalogue }>;
}

export const LANGUAGES = {
  en: { name: 'English', loadCatalogue: () => Promise.resolve({ default: en }) },
  fr: { name: 'Français', loadCatalogue: () => import('./translations/fr.json') },
  es: { name: 'Español', loadCatalogue: () => import('./translations/es.json') },
  de: { name: 'Deutsch', loadCatalogue: () => import('./translations/de.json') },
  ar: { name: 'العربية', loadCatalogue: () => import('./translations/ar.json') },
} satisfies Record<string, LanguageDefinition>;

export type Language = keyof typeof LANGUAGES;

export interface AppLocale {
  language: Language;
  /** BCP 47 tags for `Intl`. */
  numberLocale: string;
  dateLocale: string;
}

/**
 * For each region whose default calendar is not Gregorian, one that writes dates alike. Some versions of Hermes on
 * iOS ignore the `calendar` option.
 */
const GREGORIAN_REGIONS: Record<string, string> = { SA: 'EG', AF: '001', IR: '001', TH: '001' };
const LANGUAGE_TAG_PATTERN = /^([a-z]+)(?:-[A-Z][a-z]{3})?(?:-([A-Z]{2}|\d{3}))?(?:.*-nu-([a-z]+))?/;

export function isLanguage(code: string | null): code is Language {
  return code !== null && Object.hasOwn(LANGUAGES, code);
}

/**
 * Returns the language of `setting`, or else the first supported one of `deviceTags`, with the formats of the
 * device's region. Without a setting, numbers follow the device even where its language is unsupported.
 */
export function resolveLocale(setting: string | null, deviceTags: readonly string[]): AppLocale {
  const deviceLocales = deviceTags.map(parseLanguageTag);
  const language = [setting, ...deviceLocales.map((locale) => locale.language)].find(isLanguage) ?? 'en';
  const [primaryLocale = { language }] = deviceLocales;
  const locale = deviceLocales.find((deviceLocale) => deviceLocale.language === language) ?? {
    language,
    region: deviceLocales[0]?.region,
  };
  return {
    language,
    numberLocale: formatLanguageTag(language === setting ? locale : primaryLocale),
    dateLocale: formatLanguageTag({
      ...locale,
      region: GREGORIAN_REGIONS[locale.region ?? ''] ?? locale.region,
    }),
  };
}

interface Subtags {
  language: string;
  region?: string;
  numberingSystem?: string;
}

/** Hermes has no `Intl.Locale`. */
function parseLanguageTag(tag: string): Subtags {
  const [, language = 'en', region, numberingSystem] = LANGUAGE_TAG_PATTERN.exec(tag) ?? [];
  return { language, region, numberingSystem };
}

function formatLanguageTag({ language, region, numberingSystem }: Subtags): string {
  return [language, region, numberingSystem && `u-nu-${numberingSystem}`].filter(Boolean).join('-');
}
