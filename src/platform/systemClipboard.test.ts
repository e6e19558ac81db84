import { installNativeModules, PLATFORMS } from '../../test/support/native/platform';

const LINK_TEXT = 'Read https://x.com/ridgeline/status/20';

/** `initialText` is null for a clip without text, such as an image. */
function createClipboard(platform, initialText) {
  let text = initialText;
  const nativeModule = {
    getString: jest.fn(async () => (platform === 'android' ? String(text) : (text ?? ''))),
    setString: nextText => (text = nextText),
    hasWebURL: async () => /https?:\/\//.test(text),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  installNativeModules(platform, { RNCClipboard: nativeModule });
  return { clipboard: require('./systemClipboard').systemClipboard, nativeModule };
}

describe.each(PLATFORMS)('systemClipboard on %s', platform => {
  it('reads the text that it wrote', async () => {
    const { clipboard } = createClipboard(platform, '');

    clipboard.writeText('Route notes');

    expect(await clipboard.readText()).toBe('Route notes');
  });

  it('reads a clip without text as an empty string', async () => {
    const { clipboard } = createClipboard(platform, null);

    expect(await clipboard.readText()).toBe('');
  });

  it('reads text that contains a link', async () => {
    const { clipboard } = createClipboard(platform, LINK_TEXT);

    expect(await clipboard.readLinkText()).toBe(LINK_TEXT);
  });
});

it('avoids the iOS paste prompt when the text has no link', async () => {
  const { clipboard, nativeModule } = createClipboard('ios', 'Route notes');

  expect(await clipboard.readLinkText()).toBe('');
  expect(nativeModule.getString).not.toHaveBeenCalled();
});
