// Entry point of debug builds: the device's services, with fake billing and ads.
import { createFakeBilling } from './fakes/fakeBilling';
import { createFakeRewardedAds } from './fakes/fakeRewardedAds';
import { createAppServices } from '../src/platform/createAppServices';
import { registerApp } from '../src/platform/registerApp';

registerApp(
  createAppServices({ billing: createFakeBilling(), rewardedAds: createFakeRewardedAds() }),
);
