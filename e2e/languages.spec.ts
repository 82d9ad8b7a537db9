import { read, utils } from 'xlsx';
import {
  fillFields,
  getButton,
  getField,
  getHeading,
  getRow,
  getText,
  getValue,
  openTile,
  pressButton,
  pressDialogButton,
} from './support/controls';
import { captureSharedFile, readComposedMail } from './support/devices';
import { readPdfPages } from './support/documents';
import { expect, test } from './support/fixtures';

/** Returns the horizontal bounds of the glyphs in `locator`, which can be narrower than its box. */
function getTextBounds(locator) {
  return locator.evaluate((element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    const { left, right } = range.getBoundingClientRect();
    return { left, right, boxRight: element.getBoundingClientRect().right };
  });
}

test.describe('on an Arabic phone', () => {
  test.use({ locale: 'ar-EG' });

  test('a sale typed in Arabic digits runs right to left, on screen and in its PDF', async ({ page }) => {
    await pressButton(page, 'المنتجات');
    await pressButton(page, 'إضافة');
    await fillFields(page, {
      الاسم: 'Blue Mug',
      'سعر البيع': '١٠٫٥',
      'الضريبة %': '١٤',
      الباركود: '4006381333931',
    });
    await pressButton(page, 'حفظ');
    const nameBounds = await getTextBounds(getText(page, 'Blue Mug'));
    expect(nameBounds.right).toBeCloseTo(nameBounds.boxRight, 0);
    const titleBounds = await getTextBounds(getHeading(page, 'المنتجات'));
    expect((await getButton(page, 'رجوع').boundingBox()).x).toBeGreaterThan(titleBounds.right);

    await pressButton(page, 'رجوع');
    await pressButton(page, 'بيع جديد');
    await pressButton(page, 'إضافة بند');
    await page.getByRole('searchbox').fill('٤٠٠٦٣٨١٣٣٣٩٣١');
    await getRow(page, 'Blue Mug').click();
    await pressButton(page, 'تم');
    await getField(page, /Blue Mug/).fill('٢٠');
    await expect(getValue(page, 'الإجمالي')).toContainText('٢٣٩٫٤٠');
    await pressButton(page, 'إتمام');
    await pressDialogButton(page, 'المتابعة رغم ذلك');
    await expect(getHeading(page, 'SO-00001')).toBeVisible();

    await getButton(page, /PDF/).first().click();
    await pressButton(page, 'إرسال بالبريد');
    const { subject, attachment } = await readComposedMail(page);
    expect([subject, attachment.name]).toEqual(['طلب SO-00001', 'طلب SO-00001.pdf']);
    const [{ width, textBoxes }] = await readPdfPages(attachment.bytes);
    expect(textBoxes.find(({ text }) => text === 'Blue Mug').x).toBeGreaterThan(width / 2);
    const leftText = textBoxes
      .filter(({ x }) => x < width / 4)
      .map(({ text }) => text)
      .join('');
    expect(leftText).toContain('SO-00001');
    expect(leftText).toContain('٢٣٩٫٤٠');

    await page.reload();
    await pressButton(page, 'الإحصاءات');
    await pressButton(page, 'تصدير إلى Excel');
    const workbookFile = await captureSharedFile(page, () => pressDialogButton(page, 'مشاركة'));
    const [[sheetName, sheet]] = Object.entries(read(workbookFile.bytes).Sheets);
    expect(utils.sheet_to_csv(sheet)).toContain('239.40');
    expect(workbookFile.name + sheetName + utils.sheet_to_csv(sheet)).not.toMatch(/\p{Bidi_Control}/u);
  });
});

test('German applies at once before the company is set up, and from the first frame after a reload', async ({
  page,
}) => {
  await openTile(page, 'Settings');
  await fillFields(page, { 'Company name': 'Hafenwaren' });
  await getRow(page, 'Same as phone').click();
  await page.getByRole('dialog').getByText('Deutsch').click();
  await expect(getField(page, 'Firmenname')).toHaveValue('Hafenwaren');

  await page.addInitScript(() => {
    window.renderedText = '';
    new MutationObserver(() => (window.renderedText += document.body?.textContent)).observe(document, {
      childList: true,
      characterData: true,
      subtree: true,
    });
  });
  const loadedLanguages = [];
  page.on('request', (request) =>
    loadedLanguages.push(...(/\/(fr|es|de|ar)[-.]/.exec(request.url())?.slice(1) ?? [])),
  );
  await page.reload();
  await expect(getRow(page, 'Verkäufe im Monat')).toContainText('0,00 €');
  const renderedText = await page.evaluate(() => window.renderedText);
  expect(renderedText).toContain('Willkommen');
  expect(renderedText).not.toContain('Welcome');
  expect(loadedLanguages).toEqual(['de']);

  await pressButton(page, 'Einstellungen');
  await getRow(page, 'Deutsch').click();
  await page.getByRole('dialog').getByText('Wie das Telefon').click();
  await expect(getHeading(page, 'Settings')).toBeVisible();
});
