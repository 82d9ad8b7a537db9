import type { PartyKind } from '../../../parties';
import type { SpreadsheetEntity } from '../../entities';
import type { PhraseList } from './types';

/** Words of a header that do not change its meaning. */
export const STOP_WORDS: PhraseList = `the, of, in, per, and, or, default, standard, std, base, main, primary,
  business, de, du, d, la, l, à, au, en, et, ou, par, pour, del, el, por, y, o, pro, je, und, oder, 1, pcs, each,
  pièce, stk, stück, kg, euro, euros, rs, rp, ksh, kr, fr, dh, dhs, da, dt, cfa, fcfa, ريال, بالريال, درهم, دينار,
  جنيه`;

/** In brackets, these words make a header something else, as in "Stock (value)". */
export const DISTINGUISHING_WORDS: PhraseList = `value, amount, sold, ordered, reserved, received, damaged, shipping,
  delivery, total, old, previous, promo, promotion, offer, discount, discounted, wholesale, per box, per pack, per case,
  per carton, valeur, montant, vendu, vendue, livraison, ancien, gros, valor, importe, vendida, anterior, oferta,
  mayoreo, wert, betrag, verkauft, alt, aktion, angebot, قيمة, مبلغ, جملة`;

/** A header with one of these words can hold a name, an email address or a phone number. */
export const CONTACT_WORDS: PhraseList = 'contact, contacto, kontakt, اتصال';

/** The values of a column such as "In stock" or "Tax" that holds no numbers. */
export const FLAG_VALUES: PhraseList = `yes, no, y, n, true, false, in stock, out of stock, instock, outofstock,
  taxable, oui, non, vrai, faux, sí, si, verdadero, falso, ja, nein, wahr, falsch, نعم, لا`;

/** Written for a tax rate of 0. */
export const TAX_EXEMPT_NAMES: PhraseList =
  'exempt, tax exempt, zero rated, exonéré, exento, exenta, steuerfrei, معفى';

/** Phrases that qualify a price. A longer phrase precedes the shorter ones that it contains. */
export const NET_QUALIFIERS: PhraseList = `excluding tax, excluding vat, excl tax, excl vat, excl gst, ex tax, ex vat,
  ex gst, tax excluded, tax excl, before tax, net, hors taxes, hors taxe, htva, ht, sin iva, neto, netto,
  ohne mwst, exkl mwst, zzgl mwst, قبل الضريبة, بدون ضريبة, غير شامل الضريبة`;
export const GROSS_QUALIFIERS: PhraseList = `including tax, including vat, incl tax, incl vat, incl gst, inc tax,
  inc vat, inc gst, tax included, tax incl, with tax, gross, ttc, tvac, con iva, iva incluido, brutto, inkl mwst,
  شامل الضريبة, بعد الضريبة`;
/** Names of a price that includes tax by definition. */
export const GROSS_PRICE_NAMES: PhraseList = 'bruttopreis, pvp, uvp, rrp, mrp';

export const TOTAL_LABELS: PhraseList = `total, totals, grand total, subtotal, sum, total value, total stock,
  total stock value, total items, total products, totaux, total général, sous-total, total ht, total ttc, somme,
  totales, suma, summe, gesamt, gesamtsumme, gesamtergebnis, zwischensumme, insgesamt, ergebnis, المجموع,
  المجموع الكلي, الإجمالي, إجمالي`;

/** What people and databases write for "no value". A cell of dashes means the same. */
export const EMPTY_TEXT_MARKERS: PhraseList = 'null, n/a, n.a., none, nan';
export const EMPTY_NUMBER_MARKERS: PhraseList = 'null, n/a, n.a., variable, not stocked';

/** The option value of a product that has no variants, in Shopify and Square. */
export const DEFAULT_OPTION_VALUES: PhraseList = 'Default Title, Regular';

/** Written beside an amount, in addition to currency signs and ISO 4217 codes. */
export const CURRENCY_ABBREVIATIONS: PhraseList = `us$, $us, ca$, $ca, c$, au$, a$, nz$, hk$, s$, r$, mx$, n$, rd$,
  e£, gh₵, euro, euros, f, fr, frs, sfr, kr, zł, kč, ft, lei, tl, rs, rp, rm, r, ksh, tsh, ush, tk, bs, s/, dh,
  dhs, da, dt, le, sr, cfa, fcfa, ر.س, د.إ, د.م, د.ت, د.ج, د.ك, د.ا, ج.م, ر.ق, ر.ع, ريال, درهم, دينار, جنيه`;

/** Written beside a count. */
export const PIECE_UNITS: PhraseList = `pcs, pc, pce, pces, piece, pieces, unit, units, ea, each, unité, unités, u, ud,
  uds, unidad, unidades, pza, pzas, st, stk, stück, قطعة, حبة`;

export const PARTY_KIND_NAMES: Record<PartyKind, PhraseList> = {
  customer: 'customer, client, cliente, kunde, عميل, زبون',
  supplier: 'supplier, vendor, fournisseur, proveedor, lieferant, مورد',
  both: 'both, les deux, ambos, beide, beides, كلاهما',
};

export const SHEET_NAMES: Record<SpreadsheetEntity, PhraseList> = {
  products: 'product, item, produit, article, artículo, artikel, produkt, منتج, أصناف',
  stock: 'stock, inventory, inventaire, inventario, existencias, bestand, inventur, مخزون',
  customers: `${PARTY_KIND_NAMES.customer}, عملاء, زبائن`,
  suppliers: PARTY_KIND_NAMES.supplier,
};
