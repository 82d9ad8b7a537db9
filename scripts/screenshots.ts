import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { LANGUAGES } from '../src/ui/i18n/languages';
import { resolveArgumentPath, runScript } from './run-script';

const optionsSchema = z.object({
  width: z.array(z.coerce.number().int().positive()).default([390]),
  height: z.coerce.number().int().positive().default(844),
  language: z.array(z.enum(Object.keys(LANGUAGES))).default(['en']),
  'color-scheme': z.array(z.enum(['light', 'dark'])).default(['light']),
  'output-directory': z.string().default('.cache/screenshots'),
  section: z.string().default(''),
});

// Without options, writes the screenshots of the docs. With any, captures every stop of the tour in each
// combination of --width, --language and --color-scheme, which can be repeated.
runScript(async () => {
  const { values } = parseArgs({
    options: {
      width: { type: 'string', multiple: true },
      height: { type: 'string' },
      language: { type: 'string', multiple: true },
      'color-scheme': { type: 'string', multiple: true },
      'output-directory': { type: 'string' },
      section: { type: 'string' },
    },
  });
  const { data: options, error } = await optionsSchema.safeParseAsync(values);
  if (error) throw new Error(z.prettifyError(error));

  const variants = options.language.flatMap((language) =>
    options['color-scheme'].flatMap((colorScheme) =>
      options.width.map((width) => ({ language, width, colorScheme })),
    ),
  );
  const captureOptions =
    Object.keys(values).length === 0
      ? { outputDirectory: resolve('docs/screenshots'), scale: 2 }
      : { outputDirectory: resolveArgumentPath(options['output-directory']), scale: 1, variants };

  const { status } = spawnSync(
    process.execPath,
    [
      require.resolve('@playwright/test/cli'),
      'test',
      '--config',
      'e2e/tour/screenshots.config.ts',
      '--grep',
      options.section,
    ],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        SCREENSHOT_OPTIONS: JSON.stringify({ ...captureOptions, height: options.height }),
      },
    },
  );
  process.exitCode = status ?? 1;
});
