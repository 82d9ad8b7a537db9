import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const INTERRUPTED_EXIT_CODE = 130;

/** Runs a command-line tool. An error prints its message and sets the exit code to 1. */
export function runScript(main: () => Promise<void>): void {
  // The default handler would skip the `exit` listeners.
  process.once('SIGINT', () => process.exit(INTERRUPTED_EXIT_CODE));
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}

/** Creates a temporary directory that is deleted when the process exits. */
export function createScratchDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'stock-orders-'));
  process.once('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
