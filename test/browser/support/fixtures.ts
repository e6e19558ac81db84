import { test as baseTest, expect } from '@playwright/test';

import { PhoneDriver } from './PhoneDriver';

interface Fixtures {
  /** Add a pattern for each console error or warning that the test provokes on purpose. */
  expectedConsoleMessages: RegExp[];
  phone: PhoneDriver;
  consoleGuard: void;
  networkGuard: void;
}

export const test = baseTest.extend<Fixtures>({
  expectedConsoleMessages: async ({ context: _context }, provide) => provide([]),

  phone: async ({ page, expectedConsoleMessages }, provide) =>
    provide(new PhoneDriver(page, expectedConsoleMessages)),

  consoleGuard: [
    async ({ context, expectedConsoleMessages }, provide) => {
      const messages: string[] = [];
      context.on('weberror', webError => messages.push(String(webError.error().stack)));
      context.on('console', message => {
        if (['error', 'warning'].includes(message.type())) {
          messages.push(message.text());
        }
      });

      await provide();

      const unexpectedMessages = messages.filter(
        message => !expectedConsoleMessages.some(pattern => pattern.test(message)),
      );
      expect(unexpectedMessages, 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],

  networkGuard: [
    async ({ context, baseURL }, provide) => {
      const externalUrls: string[] = [];
      await context.route(
        url => url.origin !== baseURL,
        route => {
          externalUrls.push(route.request().url());
          return route.abort();
        },
      );

      await provide();

      expect(externalUrls, `requests outside ${baseURL}`).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
