import { installNativeModules } from '../../test/support/native/platform';

const POST_URL = 'https://x.com/ridgeline/status/20';

function createSession(sharedTexts) {
  const nativeModule = {
    data: async () => ({ data: sharedTexts.map(data => ({ data, mimeType: 'text/plain' })) }),
    dismissExtension: jest.fn(),
  };
  installNativeModules('ios', {
    ShareMenu: { addListener: jest.fn(), removeListeners: jest.fn() },
    ShareMenuReactView: nativeModule,
  });
  return { session: require('./extensionShareSession').extensionShareSession, nativeModule };
}

it('resolves to the shared link', async () => {
  const { session } = createSession([POST_URL]);

  expect(await session.getSharedText()).toBe(POST_URL);
});

it('puts the shared link before text that links to another post', async () => {
  const text = 'Replying to https://x.com/slowtransit/status/10';
  const { session } = createSession([text, POST_URL]);

  expect(await session.getSharedText()).toBe(`${POST_URL}\n${text}`);
});

it('resolves to an empty string for a share without text', async () => {
  const { session } = createSession([]);

  expect(await session.getSharedText()).toBe('');
});

it('dismisses the extension without an error', () => {
  const { session, nativeModule } = createSession([POST_URL]);

  session.close();

  expect(nativeModule.dismissExtension).toHaveBeenCalledWith(null);
});
