import { runScript } from '../../scripts/run-script';
import { checkFullDisk } from './full-disk';
import { checkInjectedFailures } from './injected-failures';
import { checkProcessKills } from './process-kills';
import { createFixture } from './stores';
import { createTrials } from './trials';

/** Each check returns its counts, and throws at its first loss. */
const CHECKS = {
  'Injected failures': checkInjectedFailures,
  'Full disk': checkFullDisk,
  'Process kills': checkProcessKills,
};

runScript(async () => {
  const fixture = await createFixture();
  const trials = await createTrials(fixture);
  console.log(
    `Calls per operation: ${trials.map(({ name, callCount }) => `${name} ${callCount}`).join(', ')}`,
  );
  for (const [title, runCheck] of Object.entries(CHECKS)) {
    try {
      console.log(`${title}: ${await runCheck({ fixture, trials })}; no loss`);
    } catch (error) {
      console.error(`${title}: FAILED`, error);
      process.exitCode = 1;
    }
  }
});
