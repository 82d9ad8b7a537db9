import type { CommandContext } from '../../database';
import { AppError, type ProgressReporter } from '../../lib';
import { NO_HEADER_ROW } from './columns/header-rows';
import { listCellTexts } from './columns/mapping';
import { rememberMapping } from './columns/remembered-mappings';
import { commitParties, loadPartyState } from './parties/plan-parties';
import { rememberAppliedEdits } from './planning/known-export';
import { type ImportPreview, hasOpenQuestion } from './preview';
import { commitProducts } from './products/commit-products';
import { loadProductState } from './products/stored-products';

/** Applies exactly what `preview` shows. Throws `previewOutdated` where a record that it read has changed since. */
export async function commitImport(
  context: CommandContext,
  preview: ImportPreview,
  reportProgress: ProgressReporter = () => Promise.resolve(),
): Promise<void> {
  const { entity, options, table, planRequest, plan, errors } = preview;
  if (hasOpenQuestion(preview)) {
    throw new Error(
      'preview.options must answer decimalSeparator and keepStock where the preview asks for them',
    );
  }
  const state =
    plan.recordType === 'party'
      ? await loadPartyState(context.transaction)
      : await loadProductState(context.transaction, planRequest);
  if (JSON.stringify(state) !== JSON.stringify(plan.state)) throw new AppError('previewOutdated', {});

  if (plan.recordType === 'party') await commitParties(context, plan);
  else {
    const fileSkus = table.bodyRows.flatMap((row) => listCellTexts(row, table.mapping.sku));
    await commitProducts(context, plan, fileSkus, reportProgress);
  }

  if (options.mapping && table.headerRowNumber !== NO_HEADER_ROW) {
    await rememberMapping(context, entity, table.headers, options.mapping);
  }
  if (planRequest.knownExport) {
    const rejectedRowNumbers = new Set(errors.map(({ rowNumber }) => rowNumber));
    const entries = plan.exportEdits
      .filter(({ rowNumber }) => !rejectedRowNumbers.has(rowNumber))
      .map(({ recordId, edits }) => [recordId, edits] as const);
    await rememberAppliedEdits(context, planRequest.knownExport, Object.fromEntries(entries));
  }
  await reportProgress(1);
}
