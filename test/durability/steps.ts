import { restoreBackup, validateBackup } from '../../src/core/backup';
import { createRandom } from '../../src/core/workflows/sample-data/random';
import { ignoreRefusal, pickCall } from '../consistency/picker';
import { commands } from '../consistency/registry';

export const RESTORE_INTERVAL = 12;

export function isRestoreStep(stepIndex) {
  return stepIndex % RESTORE_INTERVAL === 0;
}

/** Returns a function that runs one step of an endless sequence, which is the same in every process. */
export async function prepareStep(store, stepIndex, backup) {
  if (!isRestoreStep(stepIndex)) return prepareCommandStep(store, stepIndex);
  store.startStep(stepIndex);
  const validatedBackup = await validateBackup(store.ports, backup);
  return () => restoreBackup(store, validatedBackup);
}

export async function prepareCommandStep(store, stepIndex) {
  store.startStep(stepIndex);
  const random = createRandom(stepIndex);
  const call = await pickCall(store, random.pickItem(Object.keys(commands)), random.getInteger(0, 1e9));
  return async () => call && store.runCommand(...call).catch(ignoreRefusal);
}
