import { readdirSync } from 'node:fs';
import { join } from 'node:path';

/** Loads every TypeScript module in `directory`, in the order of their names. */
export function importDirectory<Module>(directory: string): Module[] {
  const fileNames = readdirSync(directory)
    .filter((fileName) => /(?<!\.test)\.ts$/.test(fileName))
    .sort();
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Jest and tsx both load a path this way.
  return fileNames.map((fileName) => require(join(directory, fileName)) as Module);
}
