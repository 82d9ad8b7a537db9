import { createTestStore } from '../../../../test/core';
import { previewFile } from '../../../../test/imports';
import { readSheetRows } from '../../../../test/spreadsheets';
import { createRejectedRowTable, writeWorkbook } from '..';

test('a rejected row with more text than a workbook cell holds can still be exported', async () => {
  const { table, errors } = await previewFile(
    await createTestStore(),
    `Name,Price\nMug,${'x'.repeat(40_000)}\n`,
  );
  const rejectedTable = createRejectedRowTable(table, errors, {
    sheetName: 'Skipped',
    rowNumberHeader: 'Row',
    reasonHeader: 'Reason',
    describeReason: ({ message }) => message,
  });
  const [, row] = readSheetRows(await writeWorkbook([rejectedTable]));
  expect(row).toEqual(['Mug', 'x'.repeat(32_767), 2, expect.stringMatching(/^Price: numberInvalid/)]);
});
