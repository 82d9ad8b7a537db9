import assert from 'node:assert/strict';
import { listNumberSeries, updateSettings } from '../../../src/core/settings';

export const commands = {
  async updateSettings({ store, pickName, pickImage, pickItem, getInteger }) {
    const seriesList = await store.runQuery(listNumberSeries);
    // Rotated prefixes make one series run into the numbers of another.
    const prefixOffset = getInteger(0, 1);
    const numberSeries = seriesList.map(({ name, nextNumber }, index) => ({
      name,
      prefix: seriesList.at(index - prefixOffset).prefix,
      nextNumber: String(nextNumber + pickItem([0, 0, 0, 0, 2, -1])),
    }));
    const currency = pickItem(['EUR', 'JPY', 'TND']);
    return [updateSettings, { companyName: pickName(), logo: pickImage(), currency, numberSeries }];
  },
};

export const fixtureCommandNames = ['updateSettings'];

export function assertTransition(previousState, state) {
  for (const { name, lastIssuedNumber } of previousState.numberSeries) {
    const series = state.numberSeries.find((row) => row.name === name);
    assert.ok(
      series.lastIssuedNumber >= lastIssuedNumber,
      `the ${name} counter fell below ${lastIssuedNumber}`,
    );
  }
}
