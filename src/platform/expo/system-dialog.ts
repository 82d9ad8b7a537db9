import { AppError } from '../../core/lib';

/**
 * An open dialog blocks all taps, so a request this long after the last one proves that its dialog has closed.
 * iOS can dismiss a dialog without settling its promise, which must not block every later one.
 */
const LOCK_TIMEOUT_MS = 5_000;

let lock: { startTime: number } | null = null;

/** Runs `openDialog`, or throws `cancelled` while another system dialog is opening. */
export async function presentSystemDialog<Result>(openDialog: () => Promise<Result>): Promise<Result> {
  if (lock && performance.now() - lock.startTime < LOCK_TIMEOUT_MS) throw new AppError('cancelled', {});
  const ownLock = { startTime: performance.now() };
  lock = ownLock;
  try {
    return await openDialog();
  } finally {
    if (lock === ownLock) lock = null;
  }
}
