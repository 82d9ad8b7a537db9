import { toCssLength } from './model';
import type { Font } from './text-wrapping';

export const COLORS = {
  text: '#16201E',
  muted: '#55615E',
  accent: '#0B6B5D',
  tint: '#E3F2EE',
  rule: '#D9DFDD',
  alert: '#B3261E',
  ink: '#1A2B6D',
};

export const LINE_HEIGHT = 13;

interface TextStyle extends Font {
  lineHeight: number;
  color: string;
}

export const TEXT_STYLES = {
  title: { size: 22, lineHeight: 26, color: COLORS.accent, isBold: true },
  brand: { size: 16, lineHeight: 26, color: COLORS.text, isBold: true },
  heading: { size: 13, lineHeight: 18, color: COLORS.text, isBold: true },
  accent: { size: 13, lineHeight: 18, color: COLORS.accent, isBold: true },
  alert: { size: 13, lineHeight: 18, color: COLORS.alert, isBold: true },
  strong: { size: 9.5, lineHeight: LINE_HEIGHT, color: COLORS.text, isBold: true },
  body: { size: 9.5, lineHeight: LINE_HEIGHT, color: COLORS.text },
  muted: { size: 9.5, lineHeight: LINE_HEIGHT, color: COLORS.muted },
  label: { size: 8, lineHeight: LINE_HEIGHT, color: COLORS.accent, isBold: true },
  caption: { size: 8, lineHeight: LINE_HEIGHT, color: COLORS.muted },
} satisfies Record<string, TextStyle>;

export type TextStyleName = keyof typeof TEXT_STYLES;

const TEXT_RULES = Object.entries<TextStyle>(TEXT_STYLES).map(
  ([name, { size, lineHeight, color, isBold }]) =>
    `.${name} { font-size: ${toCssLength(size)}; line-height: ${toCssLength(lineHeight)};
      min-height: ${toCssLength(lineHeight)}; font-weight: ${isBold ? 700 : 400}; color: ${color} }`,
);

// Nothing has a maximum height or hides its overflow, so text that is wider than estimated wraps and stays visible.
export const STYLESHEET = `
  * { box-sizing: border-box; margin: 0 }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none }
  body { font-family: Roboto, 'Helvetica Neue', Arial, 'Noto Sans Arabic', sans-serif }
  p { white-space: pre-wrap; overflow-wrap: anywhere; font-variant-ligatures: no-common-ligatures }
  img, svg { display: block; width: 100%; object-fit: contain }
  .page { position: relative }
  .page + .page { page-break-before: always }
  .row { display: flex; justify-content: space-between }
  .row > div { min-width: 0 }
  .center { text-align: center }
  .end { text-align: end }
  .start img { object-position: left }
  [dir='rtl'] .start img { object-position: right }
  .ruled { border-bottom: 1px solid ${COLORS.rule}; margin-bottom: -1px }
  .tinted { background: ${COLORS.tint}; border-radius: 0.4rem }
  .watermark { position: absolute; top: 42%; width: 100%; text-align: center; font-weight: 700;
    color: ${COLORS.alert}; opacity: 0.08; transform: rotate(-30deg) }
  ${TEXT_RULES.join('\n')}
`;
