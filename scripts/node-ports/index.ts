import { type CorePorts, createIdGenerator } from '../../src/core/ports';
import { type NumberBinding, createNodeDatabaseFiles } from './database-files';

/** Returns the ports that run the core in Node, on database files in `directory`. */
export function createNodePorts(directory: string, numberBinding?: NumberBinding): CorePorts {
  return {
    databaseFiles: createNodeDatabaseFiles(directory, numberBinding),
    clock: { getTime: Date.now },
    generateId: createIdGenerator((byteCount) => crypto.getRandomValues(new Uint8Array(byteCount))),
    calculateSha256: (bytes) => crypto.subtle.digest('SHA-256', bytes),
  };
}
