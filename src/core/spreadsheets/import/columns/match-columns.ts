import { AppError, groupBy } from '../../../lib';
import { ENTITY_COLUMNS, type SpreadsheetEntity } from '../../entities';
import type { ImportIssue } from '../model';
import type { SheetRow } from '../reading/sheet';
import { type Alias, GENERIC_RANK, indexCommonAliases, listSystemPatterns } from './alias-index';
import { createHeaderAnalyzer, createHeaderKey } from './header-keys';
import {
  type ColumnMapping,
  type ColumnTarget,
  JOINED_TARGETS,
  listCellTexts,
  listColumnTargets,
} from './mapping';
import { isOtherTaxMode, isPriceField } from './tax-modes';

export interface ColumnMatch {
  mapping: ColumnMapping;
  warnings: Omit<ImportIssue, 'rowNumber'>[];
}

/** `sampleRows` are the first rows below the header. */
export type ColumnMatcher = (headers: readonly string[], sampleRows?: readonly SheetRow[]) => ColumnMatch;

interface Candidate extends Alias {
  columnIndex: number;
  header: string;
  hasOtherTaxMode: boolean;
}

const MAX_HEADER_LENGTH = 120;
/** Added to a rank for each step by which a header differs from its alias. */
const LOOSE_MATCH_PENALTY = 100;
const UNSUITABLE_PENALTY = 2 * GENERIC_RANK;
/** Targets whose columns are equivalent, so that one backs up an empty cell in another. */
const FALLBACK_TARGETS: readonly ColumnTarget[] = ['barcode', 'email', 'phone'];
const CODE_PATTERN = /^\S*\d\S*$|^[\d\s+()/.-]+$/;

export function createColumnMatcher(entity: SpreadsheetEntity, hasTaxInclusivePrices = false): ColumnMatcher {
  const analyzeHeader = createHeaderAnalyzer();
  const commonAliases = indexCommonAliases(entity, analyzeHeader);
  const systems = listSystemPatterns(entity);

  function findCommonAlias(header: string): Alias | undefined {
    // "In stock?" holds a flag, not a quantity.
    if (header.endsWith('?')) return undefined;
    const { keys, taxQualifier } = analyzeHeader(header);
    const keyIndex = keys.findIndex((key) => commonAliases.has(key));
    const alias = commonAliases.get(keys[keyIndex] ?? '');
    // "Net quantity" is the content of a package, not a stock level.
    if (!alias || (taxQualifier && !isPriceField(alias.target))) return undefined;
    return {
      ...alias,
      rank: alias.rank + keyIndex * LOOSE_MATCH_PENALTY - (taxQualifier ? GENERIC_RANK / 2 : 0),
    };
  }

  /** Matches a header such as "EAN / Barcode", whose parts all mean the same. */
  function findSynonymAlias(header: string): Alias | undefined {
    const [alias, ...otherAliases] = header.includes('/') ? header.split('/').map(findCommonAlias) : [];
    return otherAliases.every((other) => other?.target === alias?.target) ? alias : undefined;
  }

  return (rowTexts, sampleRows = []) => {
    const headers = rowTexts.map((text) =>
      text.length > MAX_HEADER_LENGTH || /^[\d.,-]*$/.test(text) ? '' : text,
    );
    const keys = headers.map(createHeaderKey);
    const system = systems.find(({ signature }) => signature.every(hasHeader));

    function hasHeader(pattern: RegExp): boolean {
      return keys.some((key) => pattern.test(key));
    }

    function findAlias(header: string, key: string): Alias | undefined {
      for (const [target, patterns] of system?.patternsByTarget ?? []) {
        const rank = patterns.findIndex((pattern) => pattern.test(key));
        if (rank >= 0) return { target, rank };
      }
      const alias = findCommonAlias(header) ?? findSynonymAlias(header);
      const patterns = alias && system?.patternsByTarget.get(alias.target);
      return patterns && (patterns.length === 0 || patterns.some(hasHeader)) ? undefined : alias;
    }

    const candidates = headers.flatMap((header, columnIndex): Candidate[] => {
      const alias = header && findAlias(header, keys[columnIndex] ?? '');
      if (!alias) return [];
      const hasOtherTaxMode = isOtherTaxMode(alias.target, analyzeHeader(header), hasTaxInclusivePrices);
      const isUnsuitable =
        hasOtherTaxMode || (alias.target === 'name' && containsOnlyCodes(sampleRows, columnIndex));
      return [
        {
          ...alias,
          rank: alias.rank + (isUnsuitable ? UNSUITABLE_PENALTY : 0),
          columnIndex,
          header,
          hasOtherTaxMode,
        },
      ];
    });
    const candidatesByTarget = groupBy(
      candidates.sort((a, b) => a.rank - b.rank),
      ({ target }) => target,
    );

    const match: ColumnMatch = { mapping: {}, warnings: [] };
    for (const target of listColumnTargets(entity)) {
      const rankedCandidates = candidatesByTarget.get(target);
      if (!rankedCandidates) continue;
      const selectedCandidates = chooseCandidates(
        target,
        rankedCandidates,
        system?.patternsByTarget.get(target)?.some(hasHeader) ?? false,
      );
      match.mapping[target] = selectedCandidates.map(({ columnIndex }) => columnIndex);
      match.warnings.push(...listWarnings(entity, selectedCandidates, rankedCandidates));
    }
    return match;
  };
}

/** `rankedCandidates` are those for `target`, the best one first. */
function chooseCandidates(
  target: ColumnTarget,
  rankedCandidates: Candidate[],
  isSystemTarget: boolean,
): Candidate[] {
  if (JOINED_TARGETS.includes(target)) {
    const specificCandidates = rankedCandidates.filter(({ rank }) => rank < GENERIC_RANK);
    return (specificCandidates.length > 0 ? specificCandidates : [...rankedCandidates]).sort(
      (a, b) => a.columnIndex - b.columnIndex,
    );
  }
  if (FALLBACK_TARGETS.includes(target)) return rankedCandidates;
  if (isSystemTarget)
    return rankedCandidates.filter(({ rank }, index) => rank !== rankedCandidates[index - 1]?.rank);
  return rankedCandidates.slice(0, 1);
}

/** Warns where a number could come from another column just as well. */
function listWarnings(
  entity: SpreadsheetEntity,
  selectedCandidates: Candidate[],
  rankedCandidates: Candidate[],
): ColumnMatch['warnings'] {
  const [best] = selectedCandidates;
  const column = ENTITY_COLUMNS[entity].find(({ field }) => field === best?.target);
  if (!best || column?.scale === undefined) return [];
  const alternative = rankedCandidates.find(
    (other) => !selectedCandidates.includes(other) && other.hasOtherTaxMode === best.hasOtherTaxMode,
  );
  if (!alternative) return [];
  const reason = new AppError('columnAmbiguous', { otherHeader: alternative.header });
  return [{ field: column.field, columnIndex: best.columnIndex, reason }];
}

/** A column such as "Item" or "Customer" can hold numbers instead of names. */
function containsOnlyCodes(sampleRows: readonly SheetRow[], columnIndex: number): boolean {
  const texts = sampleRows.flatMap((row) => listCellTexts(row, [columnIndex]));
  return (
    texts.length > 0 && texts.every((text) => text.length <= MAX_HEADER_LENGTH && CODE_PATTERN.test(text))
  );
}
