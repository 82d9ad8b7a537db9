import { test as baseTest, expect } from '@playwright/test';

const LOCAL_URL_PATTERN = /^(data:|blob:|(https?|wss?):\/\/(localhost|127\.0\.0\.1)[:/])/;

/** Opens the app on an empty database. A console error or a request that leaves the machine fails the test. */
export const test = baseTest.extend({
  async page({ page }, runTest) {
    const problems = [];
    page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    page.on('pageerror', (error) => problems.push(error.stack));
    page.on('request', (request) => LOCAL_URL_PATTERN.test(request.url()) || problems.push(request.url()));
    await page.goto('/');
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export { expect };
