/**
 * Called by long work between batches, with the finished part from 0 to 1. Awaiting it yields to the UI.
 * It rejects with `cancelled` once the trader has cancelled, which rolls back a running command.
 */
export type ProgressReporter = (fraction: number) => Promise<void>;
