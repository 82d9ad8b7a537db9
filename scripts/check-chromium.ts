import { MISSING_CHROMIUM_MESSAGE, findChromium } from '../dev/server/chromium';

if (!findChromium()) {
  console.error(MISSING_CHROMIUM_MESSAGE);
  process.exit(1);
}
