import { type TextDirection, detectDirection } from '../lib';

export interface Font {
  size: number;
  isBold?: boolean;
}

export interface TextLine {
  text: string;
  /** That of the whole paragraph, which a line on its own might not reveal. */
  direction: TextDirection;
}

/**
 * Glyph widths in em, at or above those of Roboto, Helvetica and the phones' fallback fonts. The first match
 * applies. Text cannot be measured while printing, because Android's print view runs no script.
 */
const GLYPH_WIDTHS: readonly (readonly [pattern: RegExp, width: number])[] = [
  [/[\p{Mn}\p{Cf}]/u, 0],
  [/[ \u00A0\u202FijlI.,:;!|'’·]/, 0.29],
  [/[frt()[\]{}/\\"-]/, 0.42],
  [/[mwM%&æœжфшщюы]/, 0.95],
  [/[W@ÆŒЖМФШЩЮЫΜ]/, 1.02],
  [/[a-z\d]/, 0.58],
  [/[GOQ]/, 0.78],
  [/[!-~£¥€−×ßø]/, 0.73],
  [/[\u0633-\u0636]/, 1.15],
  [/[\u0590-\u06FF]/, 0.62],
  [/[\u00A1-\u052F]/, 0.85],
  [/[\u2E80-\uD7AF]/, 1.02],
];
const DEFAULT_GLYPH_WIDTH = 1.35;
const BOLD_WIDTH_FACTOR = 1.08;
const ASCII_WIDTHS = Array.from({ length: 128 }, (_, code) => estimateGlyphWidth(String.fromCharCode(code)));

const LINE_BREAK_PATTERN = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;

export function estimateTextWidth(text: string, { size, isBold }: Font): number {
  let width = 0;
  for (const character of text)
    width += ASCII_WIDTHS[character.charCodeAt(0)] ?? estimateGlyphWidth(character);
  return width * size * (isBold ? BOLD_WIDTH_FACTOR : 1);
}

/** Breaks `text` into lines within `maxWidth`: at spaces, and inside a word that is wider than a line. */
export function wrapText(text: string, font: Font, maxWidth: number): TextLine[] {
  return text.split(LINE_BREAK_PATTERN).flatMap((paragraph) => {
    const direction = detectDirection(paragraph);
    return wrapParagraph(paragraph, font, maxWidth).map((line) => ({ text: line, direction }));
  });
}

function wrapParagraph(paragraph: string, font: Font, maxWidth: number): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;

  function appendText(separator: string, text: string, width: number): void {
    const joinedWidth = lineWidth + estimateTextWidth(separator, font) + width;
    if (line !== '' && joinedWidth <= maxWidth) {
      line += separator + text;
      lineWidth = joinedWidth;
      return;
    }
    if (line !== '') lines.push(line);
    line = text;
    lineWidth = width;
  }

  for (const word of paragraph.match(/[^ \t]+/g) ?? []) {
    const wordWidth = estimateTextWidth(word, font);
    if (wordWidth <= maxWidth) appendText(' ', word, wordWidth);
    else
      [...word].forEach((character, index) =>
        appendText(index === 0 ? ' ' : '', character, estimateTextWidth(character, font)),
      );
  }
  return [...lines, line];
}

function estimateGlyphWidth(character: string): number {
  const [baseCharacter = character] = character.normalize('NFD');
  return GLYPH_WIDTHS.find(([pattern]) => pattern.test(baseCharacter))?.[1] ?? DEFAULT_GLYPH_WIDTH;
}
