import { Linking } from 'react-native';

import { systemLinkOpener } from './systemLinkOpener';

it('passes the URL to the system', async () => {
  await systemLinkOpener.openUrl('https://ridgeline.example/fog');

  expect(Linking.openURL).toHaveBeenCalledWith('https://ridgeline.example/fog');
});

it('rejects when no app can open the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

  await expect(systemLinkOpener.openUrl('https://ridgeline.example')).rejects.toThrow(
    'No Activity found',
  );
});
