import type * as SheetJsModule from 'xlsx';

export type SheetJs = typeof SheetJsModule;

let sheetJsPromise: Promise<SheetJs> | undefined;

/** SheetJS is too large to evaluate at launch, so every other file imports only its types. */
export function loadSheetJs(): Promise<SheetJs> {
  return (sheetJsPromise ??= import('xlsx'));
}
