import { AppError, groupBy } from '../../../lib';
import { ENTITY_COLUMNS, type SpreadsheetEntity } from '../../entities';
import type { ImportIssue } from '../model';
import type { SheetRow } from '../reading/sheet';
import { type AliasMatch, GENERIC_RANK, createAliasFinder, listSystemPatterns } from './alias-index';
import { type Candidate, isUnsuitable, resolveTarget } from './column-content';
import { createHeaderKey, hasDistinguishingWord, splitWords } from './header-keys';
import { type ColumnMapping, type ColumnTarget, JOINED_TARGETS, listColumnTargets } from './mapping';
import { isOtherTaxMode } from './tax-modes';

interface ColumnMatch {
  mapping: ColumnMapping;
  warnings: Omit<ImportIssue, 'rowNumber'>[];
}

/** `rows` are those below the header. */
type ColumnMatcher = (headers: readonly string[], rows?: readonly SheetRow[]) => ColumnMatch;

const MAX_HEADER_LENGTH = 120;
/** With prices stored without tax, "Net price" precedes "Selling price incl. VAT", which precedes "List price". */
const TAX_MODE_RANK_OFFSETS = { same: -GENERIC_RANK / 2, other: (3 * GENERIC_RANK) / 4 };
const UNSUITABLE_PENALTY = 2 * GENERIC_RANK;
/** Targets whose columns are equivalent, so that one backs up an empty cell in another. */
const FALLBACK_TARGETS: readonly ColumnTarget[] = ['barcode', 'email', 'phone'];

export function createColumnMatcher(entity: SpreadsheetEntity, hasTaxInclusivePrices = false): ColumnMatcher {
  const findCommonAlias = createAliasFinder(entity);
  const systems = listSystemPatterns(entity);

  function getTaxModeOffset(candidate: Candidate): number {
    if (!candidate.taxQualifier) return 0;
    return TAX_MODE_RANK_OFFSETS[
      isOtherTaxMode(candidate.target, candidate, hasTaxInclusivePrices) ? 'other' : 'same'
    ];
  }

  /** True for an unknown header such as "Shop price", but not for "Total price". */
  function mentionsTarget(header: string, target: ColumnTarget): boolean {
    return (
      !hasDistinguishingWord(header) &&
      splitWords(header).some((word) => findCommonAlias(word)?.target === target)
    );
  }

  /** Warns where a number could come from another column just as well. */
  function listWarnings(
    selectedCandidates: Candidate[],
    rankedCandidates: Candidate[],
    unknownHeaders: string[],
  ): ColumnMatch['warnings'] {
    const [best] = selectedCandidates;
    const column = ENTITY_COLUMNS[entity].find(({ field }) => field === best?.target);
    if (!best || column?.scale === undefined) return [];
    const otherHeader =
      rankedCandidates.find(
        (other) => !selectedCandidates.includes(other) && !differsOnlyInTaxMode(other, best),
      )?.header ?? unknownHeaders.find((header) => best.isGeneric && mentionsTarget(header, best.target));
    if (!otherHeader) return [];
    const reason = new AppError('columnAmbiguous', { otherHeader });
    return [{ field: column.field, columnIndex: best.columnIndex, reason }];
  }

  return (rowTexts, rows = []) => {
    const headers = rowTexts.map((text) =>
      text.length > MAX_HEADER_LENGTH || /^[\d.,-]*$/.test(text) ? '' : text,
    );
    const keys = headers.map(createHeaderKey);
    const system = systems.find(({ signature }) => signature.every(hasHeader));

    function hasHeader(pattern: RegExp): boolean {
      return keys.some((key) => pattern.test(key));
    }

    function findAlias(header: string, key: string): AliasMatch | undefined {
      for (const [target, patterns] of system?.patternsByTarget ?? []) {
        const rank = patterns.findIndex((pattern) => pattern.test(key));
        if (rank >= 0) return { target, rank, isGeneric: false, words: [key] };
      }
      const alias = findCommonAlias(header);
      const patterns = alias && system?.patternsByTarget.get(alias.target);
      return patterns && (patterns.length === 0 || patterns.some(hasHeader)) ? undefined : alias;
    }

    const headerCandidates = headers.flatMap((header, columnIndex): Candidate[] => {
      const alias = header && findAlias(header, keys[columnIndex] ?? '');
      return alias ? [{ ...alias, columnIndex, header }] : [];
    });
    const candidates = headerCandidates.flatMap((candidate) => {
      const target = resolveTarget(candidate, headerCandidates, rows);
      const penalty = isUnsuitable(candidate, headerCandidates, rows) ? UNSUITABLE_PENALTY : 0;
      return target
        ? [{ ...candidate, target, rank: candidate.rank + penalty + getTaxModeOffset(candidate) }]
        : [];
    });
    const candidatesByTarget = groupBy(
      candidates.sort((a, b) => a.rank - b.rank),
      ({ target }) => target,
    );

    const unknownHeaders = headers.filter(
      (header) => rows.length > 0 && !headerCandidates.some((other) => other.header === header),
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
      match.warnings.push(...listWarnings(selectedCandidates, rankedCandidates, unknownHeaders));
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
    const specificCandidates = rankedCandidates.filter(({ isGeneric }) => !isGeneric);
    return (specificCandidates.length > 0 ? specificCandidates : [...rankedCandidates]).sort(
      (a, b) => a.columnIndex - b.columnIndex,
    );
  }
  if (FALLBACK_TARGETS.includes(target)) return rankedCandidates;
  if (isSystemTarget)
    return rankedCandidates.filter(({ rank }, index) => rank !== rankedCandidates[index - 1]?.rank);
  return rankedCandidates.slice(0, 1);
}

function differsOnlyInTaxMode(candidate: Candidate, other: Candidate): boolean {
  return candidate.taxQualifier !== other.taxQualifier && candidate.words.join() === other.words.join();
}
