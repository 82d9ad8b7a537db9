import type { Store } from '../src/core/database';
import type { CorePorts } from '../src/core/ports';
import type { RegionDefaults } from '../src/core/settings';
import { openStore } from '../src/core/workflows';
import { createNodePorts } from './node-ports';
import { createTemporaryDirectory } from './run-script';

/** Runs `task` on a new database, which is deleted when the process exits. */
export async function runWithTemporaryStore(
  regionDefaults: RegionDefaults,
  task: (store: Store) => Promise<void>,
  portOverrides?: Partial<CorePorts>,
): Promise<void> {
  const ports = { ...createNodePorts(createTemporaryDirectory()), ...portOverrides };
  const store = await openStore(ports, regionDefaults);
  try {
    await task(store);
  } finally {
    await store.close();
  }
}
