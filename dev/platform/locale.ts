import currencyByRegion from 'country-to-currency';
import type { DeviceLocale } from '../../src/platform';

/** A browser reports no currency, so it comes from the region of the browser's language. */
export function getBrowserLocale(): DeviceLocale {
  // Chromium reports `en-US@posix` under the C locale.
  const languageTags = navigator.languages.map((tag) => tag.replace(/@.*/, ''));
  const locale = new Intl.Locale(languageTags[0] ?? 'en');
  const regionCode = locale.maximize().region ?? null;
  const currencyCodes: Record<string, string> = currencyByRegion;
  return {
    languageTags,
    firstWeekdayIndex: locale.getWeekInfo().firstDay % 7,
    regionCode,
    currencyCode: currencyCodes[regionCode ?? ''] ?? null,
  };
}
