import { test as baseTest, expect } from '@playwright/test';

import { Device } from './device';

const LOCAL_HOSTNAMES = ['127.0.0.1', 'localhost'];

export const test = baseTest.extend({
  /** A test that provokes a logged error pushes a RegExp for it. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring pattern.
  expectedErrors: ({}, provide) => provide([]),

  /** Creates a device in its own context. A console error or non-local request fails the test. */
  createDevice: async ({ browser, expectedErrors }, provide) => {
    const contexts = [];
    const errors = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      // A development export connects to Metro, which the static server does not provide.
      await context.routeWebSocket(/\/(hot|message)$/, () => {});
      context.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
      context.on('weberror', (webError) => errors.push(String(webError.error())));
      await context.route(
        ({ hostname }) => !LOCAL_HOSTNAMES.includes(hostname),
        (route) => {
          errors.push(`Non-local request: url=${route.request().url()}`);
          return route.abort();
        },
      );
      return new Device(await context.newPage());
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(
      errors.filter((error) => !expectedErrors.some((pattern) => pattern.test(error))),
    ).toEqual([]);
  },

  device: async ({ createDevice }, provide) => provide(await createDevice()),
});

export { expect };
