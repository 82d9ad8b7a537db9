import { MIGRATIONS } from '../../../src/core/database';
import { openStore } from '../../../src/core/workflows';

const TEST_MIGRATIONS = [
  'ALTER TABLE products ADD COLUMN migratedName TEXT;',
  'UPDATE products SET migratedName = name;',
  'CREATE TABLE migratedOrders AS SELECT * FROM orders;',
];

export const scenarios = {
  migrateDatabase: (store) => () =>
    store.runExclusive(async (ports) =>
      (await openStore(ports, {}, [...MIGRATIONS, ...TEST_MIGRATIONS])).close(),
    ),
};

export const invariants = {
  'the file is intact': "select * from pragma_integrity_check where integrity_check <> 'ok'",
  'every foreign key has its parent': 'select * from pragma_foreign_key_check',
};
