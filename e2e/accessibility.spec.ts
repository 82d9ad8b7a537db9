import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { getButton, getRow, openTile, pressDialogButton } from './support/controls';
import { expect } from './support/fixtures';
import { test, TOUR_SECTIONS, waitUntilStable } from './tour';
import { findControlProblems } from './tour/layout-checks';

const SCREENS_DIRECTORY = join(__dirname, '../src/ui/screens');

async function findAxeViolations(page) {
  // The legacy mode runs the same rules without opening a second page for each analysis.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

for (const section of TOUR_SECTIONS)
  test(`accessibility: ${section.title}, light and dark`, async ({ page, runTour }) => {
    test.slow();
    const problems = [];
    const colorSchemes = ['light', 'dark'];
    await runTour(section, async ({ name }) => {
      for (const problem of await findControlProblems(page)) problems.push(`${name}: ${problem}`);
      for (const colorScheme of colorSchemes) {
        await page.emulateMedia({ colorScheme });
        await waitUntilStable(page);
        for (const violation of await findAxeViolations(page))
          problems.push(`${name}, ${colorScheme}: ${violation}`);
      }
      // The next stop starts in the scheme that is already rendered.
      colorSchemes.reverse();
    });
    expect(problems).toEqual([]);
  });

test('accessibility: the tour visits every route', () => {
  // The type of the navigator's screen table requires one such export for each route.
  const routeNames = readdirSync(SCREENS_DIRECTORY).flatMap((feature) =>
    readFileSync(join(SCREENS_DIRECTORY, feature, 'index.ts'), 'utf8').match(/(?<= as )\w+/g),
  );
  const visitedRouteNames = TOUR_SECTIONS.flatMap(({ stops }) => stops.map(({ route }) => route));
  expect(new Set(visitedRouteNames)).toEqual(new Set(routeNames));
});

test('accessibility: a sheet marks its selection, hides the screen behind it and closes on Escape', async ({
  page,
}) => {
  const session = await page.context().newCDPSession(page);
  async function listAccessibleNames() {
    const { nodes } = await session.send('Accessibility.getFullAXTree');
    return nodes.filter((node) => !node.ignored).map((node) => node.name?.value);
  }

  await openTile(page, 'Settings');
  await getRow(page, 'Language').click();
  await pressDialogButton(page, 'English');
  await getRow(page, 'English').click();
  const dialog = page.getByRole('dialog');
  await expect(getButton(dialog, 'English')).toHaveAttribute('aria-current', 'true');
  await expect(dialog.locator('[aria-current=true]')).toHaveCount(1);
  expect(await listAccessibleNames()).not.toContain('Company name');

  await page.keyboard.press('Tab');
  await expect(getButton(dialog, 'Same as phone')).toBeFocused();
  await page.getByLabel('Company name').focus();
  await expect(page.getByLabel('Company name')).not.toBeFocused();

  await page.keyboard.press('Escape');
  await expect(dialog).toBeHidden();
  await expect.poll(listAccessibleNames).toContain('Company name');
});
