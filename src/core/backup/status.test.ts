import { DAY_MS, restoreFrom } from '../../../test/backup';
import { TEST_DATE, createParty, createTestStore } from '../../../test/core';
import { confirmBackup, createBackup, findOverdueBackup } from '.';
import { addToDate } from '../lib';
import { eraseAllData } from '../workflows';

async function isOverdueAfter(store, dayCount) {
  return (await store.runQuery(findOverdueBackup, addToDate(TEST_DATE, dayCount, 'day'))) !== null;
}

async function createChangedStore() {
  const store = await createTestStore();
  await createParty(store);
  return store;
}

test('launching and a failed command are no changes', async () => {
  const previousStore = await createChangedStore();
  await confirmBackup(previousStore, await createBackup(previousStore));
  await previousStore.close();
  const store = await createTestStore({ directory: previousStore.directory });
  await expect(createParty(store, { name: '' })).rejects.toMatchObject({ code: 'required' });
  expect(await isOverdueAfter(store, 30)).toBe(false);
});

test('reminds seven days after the first change, until a backup is confirmed', async () => {
  const store = await createChangedStore();
  store.clock.time += 3 * DAY_MS;
  await createParty(store);
  const backup = await createBackup(store);
  expect([await isOverdueAfter(store, 6), await isOverdueAfter(store, 7)]).toEqual([false, true]);
  await confirmBackup(store, backup);
  expect(await isOverdueAfter(store, 30)).toBe(false);
  await createParty(store);
  expect([await isOverdueAfter(store, 9), await isOverdueAfter(store, 10)]).toEqual([false, true]);
});

test.each([0, -DAY_MS])(
  'counts a change made before the confirmation, with the clock moved by %i ms',
  async (offsetMs) => {
    const store = await createChangedStore();
    const backup = await createBackup(store);
    store.clock.time += offsetMs;
    await createParty(store);
    await confirmBackup(store, backup);
    expect(await isOverdueAfter(store, 7)).toBe(true);
  },
);

test('an erased database needs no backup', async () => {
  const store = await createChangedStore();
  await store.runCommand(eraseAllData);
  expect(await isOverdueAfter(store, 30)).toBe(false);
});

test('a restored backup has no changes', async () => {
  const store = await createChangedStore();
  await restoreFrom(store, await createBackup(await createChangedStore()));
  expect(await isOverdueAfter(store, 30)).toBe(false);
});
