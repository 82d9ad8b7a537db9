import assert from 'node:assert/strict';
import { runTrial } from './trials';

/** Fails each SQL call and file operation of each trial in turn. */
export async function checkInjectedFailures({ trials }) {
  let failureCount = 0;
  for (const trial of trials) {
    for (let failingIndex = 0; failingIndex < trial.callCount; failingIndex++) {
      let callCount = 0;
      await runTrial(trial, (call) => {
        if (callCount++ === failingIndex) throw new Error('injected disk I/O error');
        return call.execute();
      }).catch((cause) => {
        throw new Error(`${trial.name} with a failure at call ${failingIndex}`, { cause });
      });
      assert.ok(callCount > failingIndex, `${trial.name} did not reach call ${failingIndex}`);
      failureCount++;
    }
  }
  return `${failureCount} failures in ${trials.length} operations`;
}
