import { createAppServices } from './src/platform/createAppServices';
import { registerApp } from './src/platform/registerApp';

registerApp(createAppServices({ billing: null, rewardedAds: null }));
