import { mkdtempSync, rmSync } from 'node:fs';
import { constants, tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const SIGNAL_EXIT_CODE_OFFSET = 128;

/** Runs a command-line tool. An error prints its message and sets the exit code to 1. */
export function runScript(main: () => Promise<void>): void {
  // The default handler would skip the `exit` listeners.
  for (const signal of ['SIGINT', 'SIGTERM'] as const)
    process.once(signal, () => process.exit(SIGNAL_EXIT_CODE_OFFSET + constants.signals[signal]));
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}

/** Creates a temporary directory that is deleted when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'stock-orders-'));
  process.once('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** npm runs a script in the package root, and passes the caller's directory as `INIT_CWD`. */
export function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}
