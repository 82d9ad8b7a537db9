import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;
const TOOLING_MODULE_PATTERN = /^\/?(dev|test|e2e|bench|scripts)\//;

type PhonePlatform = 'android' | 'ios';

function readJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, relativePath), 'utf8')) as Value;
}

const { fileMetadata } = readJson<{ fileMetadata: Record<PhonePlatform, { bundle: string }> }>(
  'metadata.json',
);

for (const platform of ['android', 'ios'] as const) {
  const { bundle } = fileMetadata[platform];
  const bytecode = readFileSync(join(OUTPUT_DIRECTORY, bundle));
  assert.equal(bytecode.readBigUInt64LE(), HERMES_MAGIC_NUMBER, `${bundle} is not Hermes bytecode`);

  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  assert.ok(
    sources.some((source) => /^\/?src\/ui\/App\.tsx$/.test(source)),
    `${bundle}.map does not list paths from the project root`,
  );
  assert.deepEqual(
    sources.filter((source) => TOOLING_MODULE_PATTERN.test(source)),
    [],
    `${bundle} holds development modules`,
  );
  console.log(
    `${platform}: Hermes bytecode, ${bytecode.length} bytes, ${sources.length} modules, none from dev/`,
  );
}
