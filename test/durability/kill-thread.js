const { workerData } = require('node:worker_threads');

const { activeStep, targetIndex, delayMs } = workerData;

// Kills the process once a step from `targetIndex` on has run for the timeout, which halves after each miss.
for (let timeoutMs = delayMs; ;) {
  const stepIndex = Atomics.load(activeStep, 0);
  if (stepIndex < targetIndex) Atomics.wait(activeStep, 0, stepIndex);
  else if (Atomics.wait(activeStep, 0, stepIndex, timeoutMs) === 'timed-out')
    process.kill(process.pid, 'SIGKILL');
  else timeoutMs /= 2;
}
