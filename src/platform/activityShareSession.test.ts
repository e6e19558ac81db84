import { installNativeModules } from '../../test/support/native/platform';

let nativeModule;
let createActivityShareSession;

beforeEach(() => {
  nativeModule = { finish: jest.fn() };
  installNativeModules('android', { ShareActivity: nativeModule });
  ({ createActivityShareSession } = require('./activityShareSession'));
});

it('resolves to the text of its activity', async () => {
  const session = createActivityShareSession({ requestId: 'first', sharedText: 'Shared text' });

  expect(await session.getSharedText()).toBe('Shared text');
});

it('finishes only its own activity when a later share is open', () => {
  const firstSession = createActivityShareSession({ requestId: 'first', sharedText: '' });
  createActivityShareSession({ requestId: 'second', sharedText: '' });

  firstSession.close();

  expect(nativeModule.finish.mock.calls).toEqual([['first']]);
});
