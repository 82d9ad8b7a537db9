import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import which from 'which';
import {
  createProduct,
  createTemporaryDirectory,
  createTestStore,
  getStock,
  moveStock,
} from '../../../../test/core';
import { exportFile, importFile, listChanges } from '../../../../test/imports';

const executablePath = which.sync('soffice', { nothrow: true });

/** Opens `content` in LibreOffice and returns the file that it saves. */
function convertFile(directory, content, inputExtension, outputExtension) {
  const inputPath = join(directory, `list.${inputExtension}`);
  writeFileSync(inputPath, content);
  const profileOption = `-env:UserInstallation=${pathToFileURL(join(directory, 'profile'))}`;
  execFileSync(
    executablePath,
    [profileOption, '--headless', '--convert-to', outputExtension, '--outdir', directory, inputPath],
    { stdio: 'ignore' },
  );
  return readFileSync(join(directory, `list.${outputExtension}`));
}

(executablePath ? describe : describe.skip)('with LibreOffice installed', () => {
  test('an edited export that it saved applies only the edits', async () => {
    const store = await createTestStore();
    const mugId = await createProduct(store, {
      sku: '007',
      barcode: '0036000291452',
      salePrice: '10.25',
      taxPct: '5.5',
    });
    await createProduct(store, {
      name: '=Crème & "thé"',
      sku: '1-2',
      barcode: '4006381333931',
      purchasePrice: '1.2345',
    });
    await moveStock(store, mugId, 7);
    const directory = createTemporaryDirectory();
    // A flat OpenDocument file is XML, so its cells can be edited as text.
    const xml = convertFile(directory, await exportFile(store), 'xlsx', 'fods').toString();
    const editedXml = xml
      .replace('office:value="10.25"', 'office:value="12.5"')
      .replace('>Blue Mug<', '>Navy Mug<');
    await moveStock(store, mugId, -2);

    const preview = await importFile(store, convertFile(directory, editedXml, 'fods', 'xlsx'));
    expect(listChanges(preview)).toEqual([{ name: 'Navy Mug', salePrice: '12.5' }]);
    expect(preview).toMatchObject({
      errors: [],
      warnings: [],
      plan: { unchangedRowCount: 1, staleRowCount: 1 },
    });
    expect(await getStock(store, mugId)).toBe(5);
  });
});
