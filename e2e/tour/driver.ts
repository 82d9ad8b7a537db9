import { expect } from '@playwright/test';
import { getRow } from '../support/controls';

/** Matches the whole of `text`, with or without the direction marks of a right-to-left language. */
function createNamePattern(text) {
  const marks = '[\\u200e\\u200f\\u2066-\\u2069]*';
  return new RegExp(`^${marks}${text.replace(/[$()*+./?[\\\]^{|}]/g, '\\$&')}${marks}$`);
}

/** Operates the app in any language. Each `key` is a key of the catalogue that `t` translates. */
export function createDriver(page, t) {
  const getControl = (role, key, scope = page) => scope.getByRole(role, { name: createNamePattern(t(key)) });
  const getScreen = (routeName) => page.getByTestId(`screen-${routeName}`).filter({ visible: true });
  const pressButton = (key) => getControl('button', key).first().click();
  const pressDialogButton = (key) => getControl('button', key, page.getByRole('dialog')).click();
  const pressRecord = (text) => getRow(page, text).first().click();

  async function returnToHome() {
    const backButton = getControl('button', 'common.back');
    await expect(async () => {
      if (await backButton.isVisible()) await backButton.click({ timeout: 5000 });
      expect(await getScreen('Home').isVisible()).toBe(true);
    }).toPass({ intervals: [0], timeout: 30_000 });
  }

  return {
    page,
    t,
    getControl,
    getScreen,
    pressButton,
    pressDialogButton,
    pressRecord,
    returnToHome,
    pressRow: (key) => pressRecord(t(key)),
    goBack: () => pressButton('common.back'),
    fillField: (key, text) => getControl('textbox', key).fill(text),
    fillSearch: (text) => page.getByRole('searchbox').fill(text),
    async openTile(key) {
      await returnToHome();
      await pressButton(key);
    },
    async openRecentOrder(partyName) {
      await returnToHome();
      await pressRecord(partyName);
    },
    async chooseMenuAction(key) {
      await pressButton('common.more');
      await pressDialogButton(key);
    },
    async dismissDialog() {
      await page.keyboard.press('Escape');
      await expect(page.getByRole('dialog')).toBeHidden();
    },
  };
}
