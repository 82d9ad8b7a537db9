import { join } from 'node:path';
import { importDirectory } from '../../scripts/import-directory';

/** Each file in `features/` exports any of the five values that this module collects. */
const features = importDirectory(join(__dirname, 'features'));

function mergeExports(name) {
  return Object.assign({}, ...features.map((feature) => feature[name]));
}

/** By name, functions that take a picker, write nothing and return `[command, ...arguments]`. */
export const commands = mergeExports('commands');

/** The commands that run in several rounds to create the records that the others need. */
export const fixtureCommandNames = features.flatMap((feature) => feature.fixtureCommandNames ?? []);

/**
 * By name, functions that take a store, may write to it, and return a function that does one atomic piece of work.
 * They are for work that is no single command or that replaces the data, so random sequences leave them out.
 * The returned function can have a method `assertOutcome(error)`, which checks what lies outside the tables.
 */
export const scenarios = mergeExports('scenarios');

/** By description, SQL that selects the rows that violate it. */
export const invariants = mergeExports('invariants');

/** Throws unless one command may lead from `previousState` to `state`. */
export function assertTransition(previousState, state) {
  for (const feature of features) feature.assertTransition?.(previousState, state);
}
