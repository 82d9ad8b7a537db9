import Mustache from 'mustache';
import { markParagraph, removeBidiControls } from '../lib';
import { type Block, createSpacer, createTextCell, layOutRow, mergeBlocks, splitByHeight } from './blocks';
import {
  type DocumentOptions,
  PAGE_FORMATS,
  type PrintableDocument,
  getContentWidth,
  toCssLength,
} from './model';
import { STYLESHEET } from './stylesheet';
import { estimateTextWidth } from './text-wrapping';

interface PagedContent {
  /** Names the document at the foot of every page. */
  title: string;
  watermark?: string;
  blocks: Block[];
}

/** Left free on each page: WebKit follows a full page with a blank one, and a line may wrap unexpectedly. */
const RESERVED_HEIGHT = 14;
const PAGE_NUMBER_WIDTH = 120;
const MAX_WATERMARK_FONT_SIZE = 90;

const DOCUMENT_TEMPLATE = `<!doctype html>
<html lang="{{language}}" dir="{{direction}}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>{{title}}</title>
<style>{{{stylesheet}}}</style>
</head>
<body>
{{#pages}}
<section class="page">
{{{.}}}
</section>
{{/pages}}
</body>
</html>`;

const PAGE_TEMPLATE = `<div style="min-height:{{bodyHeight}}">{{{bodyHtml}}}</div>
{{{footerHtml}}}
{{#watermark}}<div class="watermark" style="font-size:{{fontSize}}">{{text}}</div>{{/watermark}}`;

/** Each of `pages` is the HTML of one printed page. */
export function renderHtmlDocument(
  title: string,
  pages: readonly string[],
  { language, direction }: Pick<DocumentOptions, 'language' | 'direction'>,
): string {
  return Mustache.render(DOCUMENT_TEMPLATE, {
    title: removeBidiControls(title),
    pages,
    language,
    direction,
    stylesheet: STYLESHEET,
  });
}

/** Paginates in code, because printing on iOS neither repeats a table header nor numbers pages. */
export function renderPages(
  { title, watermark, blocks }: PagedContent,
  options: DocumentOptions,
): PrintableDocument {
  const pageFormat = PAGE_FORMATS[options.paperSize];
  const width = getContentWidth(options);
  const titleCell = createTextCell(width - PAGE_NUMBER_WIDTH, [
    ['caption', markParagraph(title, options.direction)],
  ]);

  function createFooter(pageNumber: number, pageCount: number): Block {
    const pageLabel = options.labels.formatPageNumber(pageNumber, pageCount);
    const pageNumberCell = createTextCell(PAGE_NUMBER_WIDTH, [['caption', pageLabel]], 'end');
    return mergeBlocks([createSpacer(10), ...layOutRow([titleCell, pageNumberCell])]);
  }

  const bodyHeight = pageFormat.height - 2 * pageFormat.margin - createFooter(1, 1).height - RESERVED_HEIGHT;
  const bodies = splitByHeight(blocks, bodyHeight);
  const pages = bodies.map((body, pageIndex) =>
    Mustache.render(PAGE_TEMPLATE, {
      bodyHeight: toCssLength(bodyHeight),
      watermark: watermark && { text: watermark, fontSize: toCssLength(fitWatermark(watermark, width)) },
      bodyHtml: body.html,
      footerHtml: createFooter(pageIndex + 1, bodies.length).html,
    }),
  );
  return { html: renderHtmlDocument(title, pages, options), pageFormat };
}

function fitWatermark(text: string, width: number): number {
  return Math.min(MAX_WATERMARK_FONT_SIZE, width / estimateTextWidth(text, { size: 1, isBold: true }));
}
