import { Weekday, getCalendars, getLocales } from 'expo-localization';
import type { DeviceLocale } from '..';

export function getExpoLocale(): DeviceLocale {
  const locales = getLocales();
  const [{ currencyCode, regionCode }] = locales;
  return {
    languageTags: locales.map((locale) => locale.languageTag),
    isMondayFirst: getCalendars()[0].firstWeekday === Weekday.MONDAY,
    currencyCode,
    regionCode,
  };
}
