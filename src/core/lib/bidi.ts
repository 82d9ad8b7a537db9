export type TextDirection = 'ltr' | 'rtl';

/** Separates the independent parts of a subtitle or footer. */
export const DETAIL_SEPARATOR = ' · ';
/** An Arabic comma replaces the middle dot, which looks like the Arabic-Indic zero. */
const VISIBLE_SEPARATORS = { ltr: DETAIL_SEPARATOR, rtl: '\u060C ' };

export const DIRECTION_MARKS = { ltr: '\u200E', rtl: '\u200F' } as const;
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_ISOLATE = '\u2069';

const STRONG_CHARACTER_PATTERN = /[\p{L}\u061C\u200E\u200F]/u;
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\u200F\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const BIDI_CONTROL_PATTERN = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;

/** Returns the direction of the first letter or direction mark in `text`, and `ltr` where there is none. */
export function detectDirection(text: string): TextDirection {
  return RIGHT_TO_LEFT_PATTERN.test(STRONG_CHARACTER_PATTERN.exec(text)?.[0] ?? '') ? 'rtl' : 'ltr';
}

/**
 * Makes `text` one unit of a line that runs in `direction`: it keeps its own order and does not reorder its
 * neighbours. Left-to-right text in a left-to-right line is returned unchanged.
 */
export function isolateText(text: string, direction: TextDirection): string {
  if (text === '' || isLeftToRightOnly(text, direction)) return text;
  return DIRECTION_MARKS[direction] + FIRST_STRONG_ISOLATE + text + POP_ISOLATE;
}

/** Fixes the visual order of a whole `paragraph` that is shown in a layout of `direction`. */
export function markParagraph(paragraph: string, direction: TextDirection): string {
  if (paragraph === '' || isLeftToRightOnly(paragraph, direction)) return paragraph;
  const details = paragraph.split(DETAIL_SEPARATOR);
  if (details.length > 1)
    return details.map((detail) => isolateText(detail, direction)).join(VISIBLE_SEPARATORS[direction]);
  // Text without a letter would follow the layout, which reverses the groups of a phone number.
  return STRONG_CHARACTER_PATTERN.test(paragraph) ? paragraph : DIRECTION_MARKS.ltr + paragraph;
}

/** For text that is stored or leaves the app as data, where an invisible character would break comparisons. */
export function removeBidiControls(text: string): string {
  return text.replace(BIDI_CONTROL_PATTERN, '');
}

function isLeftToRightOnly(text: string, direction: TextDirection): boolean {
  return direction === 'ltr' && !RIGHT_TO_LEFT_PATTERN.test(text);
}
