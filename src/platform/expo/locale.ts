import { Weekday, getCalendars, getLocales } from 'expo-localization';
import type { DeviceLocale } from '..';

export function getExpoLocale(): DeviceLocale {
  const locales = getLocales();
  const [{ currencyCode, regionCode }] = locales;
  return {
    languageTags: locales.map((locale) => locale.languageTag),
    firstWeekdayIndex: (getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    currencyCode,
    regionCode,
  };
}
