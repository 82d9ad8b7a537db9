import { expose } from 'comlink';
import * as connections from './connections';
import * as files from './files';

const sqliteWorker = { ...connections, ...files };

export type SqliteWorker = typeof sqliteWorker;

expose(sqliteWorker);
