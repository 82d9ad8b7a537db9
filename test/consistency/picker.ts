import { addToDate, isAppError, requireRow, toDecimalText } from '../../src/core/lib';
import { createRandom } from '../../src/core/workflows/sample-data/random';
import { commands, fixtureCommandNames } from './registry';

const FIXTURE_ROUND_COUNT = 6;

/** Returns `[command, ...arguments]` for the current data, or null where a record that it needs is missing. */
export function pickCall(store, commandName, seed) {
  return Promise.resolve(createPicker(store, seed)).then(commands[commandName]).catch(ignoreRefusal);
}

/** An `AppError` is a command's legitimate refusal; any other error is a fault. */
export function ignoreRefusal(error) {
  if (!isAppError(error)) throw error;
  return null;
}

export async function createFixtureRecords(store) {
  const commandNames = Array(FIXTURE_ROUND_COUNT).fill(fixtureCommandNames).flat();
  for (const [index, commandName] of commandNames.entries()) {
    const call = await pickCall(store, commandName, -1 - index);
    if (call) await store.runCommand(...call).catch(ignoreRefusal);
  }
}

function createPicker(store, seed) {
  const random = createRandom(seed);

  /** Usually picks a row that has the `preferredValues`, and otherwise any row, so that refusals occur too. */
  async function pickRow(tableName, preferredValues = {}) {
    const rows = await store.runQuery((database) => database.selectFrom(tableName).selectAll().execute());
    requireRow(rows[0]);
    const preferredRows = rows.filter((row) =>
      Object.entries(preferredValues).every(([column, value]) => row[column] === value),
    );
    return random.pickItem(preferredRows.length > 0 && random.getBoolean(0.7) ? preferredRows : rows);
  }

  return {
    ...random,
    store,
    pickRow,
    pickId: async (tableName, preferredValues) => (await pickRow(tableName, preferredValues)).id,
    pickName: () => `${random.pickItem(['Mug', 'mug', 'Thé', "O'Quay"])} ${random.getInteger(1, 30)}`,
    pickDate: () => addToDate('2026-03-01', random.getInteger(-400, 20), 'day'),
    /** Returns the text of a positive number up to `max`, with up to `scale` decimals. */
    pickDecimal: (max, scale) => toDecimalText(random.getInteger(1, max * 10 ** scale), scale),
    pickImage: () => ({
      fileName: 'image.png',
      mimeType: 'image/png',
      thumbnail: null,
      content: new Uint8Array(random.getInteger(1, 200)).fill(seed),
    }),
  };
}
