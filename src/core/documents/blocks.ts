import Mustache from 'mustache';
import { sumBy } from '../lib';
import { toCssLength } from './model';
import { LINE_HEIGHT, TEXT_STYLES, type TextStyleName } from './stylesheet';
import { wrapText } from './text-wrapping';

/** A piece of a document that no page break divides. A document is a list of them, from top to bottom. */
export interface Block {
  html: string;
  height: number;
  /** Repeated above this block where it starts a page. */
  continuationHeader?: Block;
}

/** Left out where `text` is empty. */
export type StyledText = readonly [style: TextStyleName, text: string | false | null | undefined];

export interface Cell {
  width: number;
  alignment?: 'start' | 'center' | 'end';
  blocks: Block[];
}

interface RowStyle {
  decoration?: 'ruled' | 'tinted';
  paddingBlock?: number;
  paddingInline?: number;
}

const MAX_ROW_SEGMENT_HEIGHT = 16 * LINE_HEIGHT;
const MAX_GROUP_HEIGHT = 400;

const TEXT_TEMPLATE = '<p class="{{style}}"><bdi dir="{{direction}}">{{text}}</bdi></p>';
const IMAGE_TEMPLATE = '<img alt="" style="height:{{height}}" src="{{{dataUri}}}">';
const ROW_TEMPLATE =
  '<div class="row {{decoration}}" style="padding:{{padding}}">' +
  '{{#cells}}<div class="{{alignment}}" style="width:{{width}}">{{{html}}}</div>{{/cells}}</div>';

/** Returns one block for each line of `texts` at `width`. */
export function layOutText(width: number, texts: readonly StyledText[]): Block[] {
  return texts.flatMap(([style, text]) =>
    (text ? wrapText(text, TEXT_STYLES[style], width) : []).map((line) => ({
      html: Mustache.render(TEXT_TEMPLATE, { style, ...line }),
      height: TEXT_STYLES[style].lineHeight,
    })),
  );
}

export function createTextCell(
  width: number,
  texts: readonly StyledText[],
  alignment?: Cell['alignment'],
): Cell {
  return { width, alignment, blocks: layOutText(width, texts) };
}

/** `dataUri` is not escaped, which would enlarge it; it must come from `getImageUris`. */
export function createImage(dataUri: string, height: number): Block {
  return { html: Mustache.render(IMAGE_TEMPLATE, { dataUri, height: toCssLength(height) }), height };
}

export function createSpacer(height: number, decoration: 'ruled' | '' = ''): Block {
  return { html: `<div class="${decoration}" style="height:${toCssLength(height)}"></div>`, height };
}

/** Spreads `cells` over the available width. A tall row becomes several blocks, so that it can span pages. */
export function layOutRow(
  cells: readonly Cell[],
  { decoration, paddingBlock = 0, paddingInline = 0 }: RowStyle = {},
): Block[] {
  const segmentsByCell = cells.map(({ blocks }) => splitByHeight(blocks, MAX_ROW_SEGMENT_HEIGHT));
  const segmentCount = Math.max(...segmentsByCell.map((segments) => segments.length));
  return Array.from({ length: segmentCount }, (_, segmentIndex) => {
    const contents = segmentsByCell.map((segments) => segments[segmentIndex]);
    const isLast = segmentIndex === segmentCount - 1;
    const paddingTop = segmentIndex === 0 ? paddingBlock : 0;
    const paddingBottom = isLast ? paddingBlock : 0;
    return {
      height: paddingTop + Math.max(...contents.map((content) => content?.height ?? 0)) + paddingBottom,
      html: Mustache.render(ROW_TEMPLATE, {
        decoration: decoration === 'ruled' && !isLast ? '' : decoration,
        padding: [paddingTop, paddingInline, paddingBottom].map(toCssLength).join(' '),
        cells: cells.map(({ width, alignment = 'start' }, cellIndex) => ({
          width: toCssLength(width),
          alignment,
          html: contents[cellIndex]?.html,
        })),
      }),
    };
  });
}

export function mergeBlocks(blocks: readonly Block[]): Block {
  return {
    html: blocks.map((block) => block.html).join(''),
    height: sumBy(blocks, (block) => block.height),
    continuationHeader: blocks[0]?.continuationHeader,
  };
}

/** Keeps `blocks` on one page, unless that could leave most of the previous page empty. */
export function keepTogether(blocks: Block[]): Block[] {
  return sumBy(blocks, (block) => block.height) > MAX_GROUP_HEIGHT ? blocks : [mergeBlocks(blocks)];
}

/** Puts `heading` above `blocks`, on the same page as the first of them. */
export function prependHeading(heading: Block[], blocks: Block[]): Block[] {
  return [...keepTogether([...heading, ...blocks.slice(0, 1)]), ...blocks.slice(1)];
}

/** Puts `closing` below `blocks`, on the same page as the last of them. */
export function appendClosing(blocks: Block[], closing: Block[]): Block[] {
  return [...blocks.slice(0, -1), ...keepTogether([...blocks.slice(-1), ...closing])];
}

/** Merges consecutive `blocks` into as few as possible within `maxHeight`, repeating continuation headers. */
export function splitByHeight(blocks: readonly Block[], maxHeight: number): Block[] {
  const groups: Block[][] = [];
  let group: Block[] = [];
  let freeHeight = -Infinity;
  for (const block of blocks) {
    if (block.height > freeHeight) {
      group = block.continuationHeader ? [block.continuationHeader] : [];
      groups.push(group);
      freeHeight = maxHeight - (block.continuationHeader?.height ?? 0);
    }
    group.push(block);
    freeHeight -= block.height;
  }
  return groups.map(mergeBlocks);
}
