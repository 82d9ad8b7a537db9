import type { IncomingMessage, ServerResponse } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { chromium } from '@playwright/test';
import { getLaunchOptions } from './chromium';
import { PRINT_PATH } from './print-path';

const LOOPBACK_HOST_PATTERN = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;
const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

/** Middleware that answers HTML posted to `PRINT_PATH` with its PDF. */
export function handlePrintRequest(
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
): void {
  if (request.url !== PRINT_PATH) return next();
  if (request.method !== 'POST' || !isFromApp(request)) {
    response
      .writeHead(403, { 'Content-Type': 'text/plain' })
      .end(`${PRINT_PATH} accepts only POST requests from the app's loopback origin`);
    return;
  }
  readText(request)
    .then(printHtml)
    .then(
      (pdf) => response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf),
      (error) => response.writeHead(500, { 'Content-Type': 'text/plain' }).end(String(error)),
    );
}

/** The Host check refuses another site whose name resolves to this machine. */
function isFromApp({ headers: { host = '', origin }, socket }: IncomingMessage): boolean {
  return (
    LOOPBACK_ADDRESSES.includes(socket.remoteAddress ?? '') &&
    LOOPBACK_HOST_PATTERN.test(host) &&
    origin === `http://${host}`
  );
}

/** Like Android's print view, the page runs no script. It also loads nothing. */
async function printHtml(html: string): Promise<Buffer> {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html, { timeout: 120_000 });
    return await page.pdf({ preferCSSPageSize: true });
  } finally {
    await browser.close();
  }
}
