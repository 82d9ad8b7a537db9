import { join } from 'node:path';
import baseConfig from '../../playwright.config';

const projectDirectory = join(__dirname, '../..');

export default {
  ...baseConfig,
  testDir: __dirname,
  testMatch: 'screenshots.ts',
  timeout: 600_000,
  webServer: { ...baseConfig.webServer, cwd: projectDirectory },
};
