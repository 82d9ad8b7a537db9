import { eraseAllData, loadSampleData, removeSampleData } from '../../../src/core/workflows';

/** A longer history only repeats the same statements. */
const OPTIONS = { monthCount: 0 };

export const scenarios = {
  eraseAllData: (store) => () => store.runCommand(eraseAllData),
  async loadSampleData(store) {
    await store.runCommand(eraseAllData);
    return () => store.runCommand(loadSampleData, OPTIONS);
  },
  async removeSampleData(store) {
    await store.runCommand(eraseAllData);
    await store.runCommand(loadSampleData, OPTIONS);
    return () => store.runCommand(removeSampleData);
  },
};
