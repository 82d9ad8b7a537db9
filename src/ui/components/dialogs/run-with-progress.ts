import { AppError, type ProgressReporter } from '../../../core/lib';
import type { ProgressDialogProps } from './ProgressDialog';

const MIN_PAINT_INTERVAL_MS = 80;

/** Runs `task` and describes its progress to `showProgress`. Cancel appears once the task reports progress. */
export async function runWithProgress<Result>(
  title: string,
  task: (reportProgress: ProgressReporter) => Promise<Result>,
  showProgress: (progress: ProgressDialogProps | null) => void,
): Promise<Result> {
  const cancellation = new AbortController();
  let lastPaintTime = -Infinity;

  async function reportProgress(fraction: number): Promise<void> {
    if (performance.now() - lastPaintTime >= MIN_PAINT_INTERVAL_MS) {
      showProgress({ title, fraction, onCancel: () => cancellation.abort() });
      await waitForPaint();
      lastPaintTime = performance.now();
    }
    if (cancellation.signal.aborted) throw new AppError('cancelled', {});
  }

  showProgress({ title });
  try {
    await waitForPaint();
    return await task(reportProgress);
  } finally {
    showProgress(null);
  }
}

function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}
