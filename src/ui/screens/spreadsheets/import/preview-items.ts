import { groupBy } from '../../../../core/lib';
import type { EntityField, ImportIssue, ImportPreview, PlannedRow } from '../../../../core/spreadsheets';

type ItemContent =
  | { type: 'issue'; issue: ImportIssue }
  | { type: 'change'; row: PlannedRow; field: EntityField }
  | { type: 'category'; name: string }
  | { type: 'addition'; row: PlannedRow }
  | { type: 'showAll'; itemCount: number }
  | { type: 'exportRejectedRows' };

export type PreviewSection = 'errors' | 'warnings' | 'changes' | 'categories' | 'additions';
export type PreviewItem = ItemContent & { id: string; section: PreviewSection };

const COLLAPSED_ITEM_COUNT = 5;

/** Flattens the preview into list items. A long section starts collapsed, so that the next one stays in reach. */
export function listPreviewItems(
  { errors, warnings, plan }: ImportPreview,
  expandedSections: readonly PreviewSection[],
): PreviewItem[] {
  const categoryNames = plan.recordType === 'product' ? plan.newCategoryNames : [];
  const sections: [PreviewSection, ItemContent[]][] = [
    ['errors', errors.map((issue) => ({ type: 'issue', issue }))],
    ['warnings', orderWarnings(warnings).map((issue) => ({ type: 'issue', issue }))],
    [
      'changes',
      plan.rows
        .filter(({ record }) => record)
        .flatMap((row) =>
          Object.keys(row.changes).map((field) => ({ type: 'change', row, field: field as EntityField })),
        ),
    ],
    ['categories', categoryNames.map((name) => ({ type: 'category', name }))],
    ['additions', plan.rows.filter(({ record }) => !record).map((row) => ({ type: 'addition', row }))],
  ];
  const lastIndex = sections.findLastIndex(([, contents]) => contents.length > 0);
  return sections.flatMap(([section, contents], sectionIndex) => {
    const itemCount = contents.length;
    if (
      itemCount > COLLAPSED_ITEM_COUNT + 1 &&
      sectionIndex < lastIndex &&
      !expandedSections.includes(section)
    ) {
      contents.splice(COLLAPSED_ITEM_COUNT, itemCount, { type: 'showAll', itemCount });
    }
    if (section === 'errors' && itemCount > 0) contents.push({ type: 'exportRejectedRows' });
    return contents.map((content, itemIndex) => ({ ...content, section, id: `${section}:${itemIndex}` }));
  });
}

/** Puts one warning of each kind first, so that hundreds of one kind hide no other in a collapsed section. */
function orderWarnings(warnings: readonly ImportIssue[]): ImportIssue[] {
  const groups = groupBy(warnings, ({ field, reason }) => `${field}:${reason.code}`);
  const firstWarnings = [...groups.values()].flatMap((group) => group.slice(0, 1));
  return [...new Set([...firstWarnings, ...warnings])];
}
