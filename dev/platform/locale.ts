import currencyByRegion from 'country-to-currency';
import type { DeviceLocale } from '../../src/platform';

/** A browser reports no currency, so it comes from the region of the browser's language. */
export function getBrowserLocale(): DeviceLocale {
  // Chromium reports `en-US@posix` under the C locale.
  const locale = new Intl.Locale(navigator.language.replace(/@.*/, ''));
  const regionCode = locale.maximize().region ?? null;
  const currencyCodes: Record<string, string> = currencyByRegion;
  return { languageTag: locale.baseName, regionCode, currencyCode: currencyCodes[regionCode ?? ''] ?? null };
}
