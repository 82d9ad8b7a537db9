import { calculateContentsPrice, formatPack, getPack } from '../products';
import {
  type Block,
  type Cell,
  type StyledText,
  createImage,
  createSpacer,
  layOutRow,
  layOutText,
  mergeBlocks,
  prependHeading,
} from './blocks';
import type { Catalogue, CatalogueProduct } from './catalogue-queries';
import { SECTION_GAP, layOutLetterhead } from './letterhead';
import { type DocumentOptions, type PrintableDocument, getContentWidth } from './model';
import { renderPages } from './pages';
import { layOutTable } from './table';

export interface CatalogueLabels extends Record<
  'title' | 'date' | 'prices' | 'taxExcluded' | 'taxIncluded' | 'uncategorized' | 'product' | 'sku' | 'price',
  string
> {
  formatUnitPrice: (price: string, unit: string) => string;
}

/** Null where the catalogue shows no prices. */
type PriceFormatter = ((product: CatalogueProduct) => StyledText[]) | null;

const GRID_COLUMN_COUNT = 4;
const GRID_GAP = 14;
const PHOTO_HEIGHT = 96;

/** Shows each category's products with a photo in a grid, above a list of the others. */
export function renderCatalogueHtml(
  { sections, currency, hasPrices, hasTaxInclusivePrices, date, ...letterhead }: Catalogue,
  labels: CatalogueLabels,
  options: DocumentOptions,
): PrintableDocument {
  const { formatDate, formatPrice } = options.formatters;
  const width = getContentWidth(options);
  const facts = [{ label: labels.date, value: formatDate(date) }];
  if (hasPrices && sections.some(({ products }) => products.some((product) => product.taxPct > 0)))
    facts.push({
      label: labels.prices,
      value: labels[hasTaxInclusivePrices ? 'taxIncluded' : 'taxExcluded'],
    });

  function formatProductPrice(product: CatalogueProduct): StyledText[] {
    const { salePrice, packSalePrice, unit } = product;
    const price = formatPrice(salePrice, currency);
    const pack = getPack(product);
    const packText =
      pack &&
      labels.formatUnitPrice(
        formatPrice(packSalePrice ?? calculateContentsPrice(pack, salePrice), currency),
        formatPack(pack, unit, options.formatters),
      );
    return [
      ['strong', unit ? labels.formatUnitPrice(price, unit) : price],
      ['caption', packText],
    ];
  }

  const priceFormatter = hasPrices ? formatProductPrice : null;
  const sectionBlocks = sections.flatMap(({ name, products }) =>
    layOutSection(
      name ?? (sections.length > 1 ? labels.uncategorized : null),
      [
        ...layOutGrid(
          products.filter((product) => product.photoUri),
          priceFormatter,
          width,
        ),
        ...layOutList(
          products.filter((product) => !product.photoUri),
          priceFormatter,
          width,
          labels,
        ),
      ],
      width,
    ),
  );
  const blocks = [
    ...layOutLetterhead({ ...letterhead, title: labels.title, facts }, options),
    ...sectionBlocks,
  ];
  return renderPages({ title: `${labels.title} · ${formatDate(date)}`, blocks }, options);
}

/** Puts `name` above `blocks`, and repeats it on each page that they continue on. */
function layOutSection(name: string | null, blocks: Block[], width: number): Block[] {
  const heading = [...layOutText(width, [['accent', name?.replace(/\s+/g, ' ')]]), createSpacer(4)];
  return prependHeading(
    [createSpacer(SECTION_GAP), ...heading],
    blocks.map((block) => ({
      ...block,
      continuationHeader: mergeBlocks(heading.concat(block.continuationHeader ?? [])),
    })),
  );
}

function layOutList(
  products: CatalogueProduct[],
  formatPrice: PriceFormatter,
  width: number,
  labels: CatalogueLabels,
): Block[] {
  if (products.length === 0) return [];
  return layOutTable<CatalogueProduct>(
    {
      rows: products,
      columns: [
        { label: labels.product, isFlexible: true, getTexts: (product) => [['body', product.name]] },
        { label: labels.sku, getTexts: (product) => [['caption', product.sku]] },
        ...(formatPrice ? [{ label: labels.price, alignment: 'end' as const, getTexts: formatPrice }] : []),
      ],
    },
    width,
  );
}

function layOutGrid(products: CatalogueProduct[], formatPrice: PriceFormatter, width: number): Block[] {
  const cellWidth = (width - (GRID_COLUMN_COUNT - 1) * GRID_GAP) / GRID_COLUMN_COUNT;

  function createCell(product: CatalogueProduct | undefined): Cell {
    if (!product?.photoUri) return { width: cellWidth, blocks: [] };
    const photo = createImage(product.photoUri, PHOTO_HEIGHT);
    const texts = layOutText(cellWidth, [
      ['body', product.name],
      ['caption', product.sku],
      ...(formatPrice?.(product) ?? []),
    ]);
    return { width: cellWidth, alignment: 'center', blocks: [photo, createSpacer(8), ...texts] };
  }

  return Array.from({ length: Math.ceil(products.length / GRID_COLUMN_COUNT) }, (_, rowIndex) => {
    const cells = Array.from({ length: GRID_COLUMN_COUNT }, (_, columnIndex) =>
      createCell(products[rowIndex * GRID_COLUMN_COUNT + columnIndex]),
    );
    return layOutRow(cells, { decoration: 'ruled', paddingBlock: 8 });
  }).flat();
}
