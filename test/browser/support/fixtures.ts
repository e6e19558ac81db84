import {
  test as baseTest,
  type ConsoleMessage,
  expect,
  type Request,
  type WebError,
} from '@playwright/test';

import { PhoneDriver } from './PhoneDriver';

interface Fixtures {
  /** Add a pattern for each console error or warning that the test provokes on purpose. */
  expectedConsoleMessages: RegExp[];
  phone: PhoneDriver;
  consoleGuard: void;
  networkGuard: void;
}

export const test = baseTest.extend<Fixtures>({
  // Playwright requires a destructuring pattern as the first parameter.
  expectedConsoleMessages: async ({ page: _page }, provide) => provide([]),

  phone: async ({ page, expectedConsoleMessages }, provide) =>
    provide(new PhoneDriver(page, expectedConsoleMessages)),

  consoleGuard: [
    async ({ context, expectedConsoleMessages }, provide) => {
      const messages: string[] = [];
      const recordError = (webError: WebError) => messages.push(String(webError.error().stack));
      const recordMessage = (message: ConsoleMessage) => {
        if (['error', 'warning'].includes(message.type())) {
          messages.push(message.text());
        }
      };
      context.on('weberror', recordError).on('console', recordMessage);

      await provide();

      context.off('weberror', recordError).off('console', recordMessage);
      const unexpectedMessages = messages.filter(
        message => !expectedConsoleMessages.some(pattern => pattern.test(message)),
      );
      expect(unexpectedMessages, 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],

  networkGuard: [
    async ({ context, baseURL }, provide) => {
      const urls: string[] = [];
      const recordRequest = (request: Request) => urls.push(request.url());
      context.on('request', recordRequest);

      await provide();

      context.off('request', recordRequest);
      const externalUrls = urls.filter(url => new URL(url).origin !== baseURL);
      expect(externalUrls, `requests outside ${baseURL}`).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
