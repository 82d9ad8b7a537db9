import { CURRENCIES, createSearchKey, removeBidiControls } from '../../../core/lib';

interface NamedCurrency {
  id: string;
  name: string;
  searchKey: string;
}

/** Names each currency in `language`. The search also matches its code and its English ISO 4217 name. */
export function listNamedCurrencies(language: string): NamedCurrency[] {
  return [...CURRENCIES].map(([id, { name: isoName }]) => {
    const name = language === 'en' ? isoName : formatCurrencyName(id, language);
    return { id, name, searchKey: createSearchKey(id, name, isoName) };
  });
}

/** Formats one unit and drops the number, because Hermes has no `Intl.DisplayNames`. */
function formatCurrencyName(currency: string, language: string): string {
  const format = new Intl.NumberFormat(language, {
    style: 'currency',
    currency,
    currencyDisplay: 'name',
    minimumFractionDigits: 0,
  });
  return removeBidiControls(format.format(1))
    .replace(/\p{Nd}/u, '')
    .trim();
}
