import { buyPro } from './purchases';
import { watchAd } from './watchAd';
import { createTestServices } from '../../test/support/createTestServices';
import { getPostQuota } from '../database/entitlement';
import { setAdConsent } from '../database/settings';

let services;
let database;
let rewardedAds;

beforeEach(async () => {
  services = await createTestServices();
  ({ database, rewardedAds } = services);
});

const getLimit = async () => (await getPostQuota(database)).limit;

describe('without consent', () => {
  it('no ad is requested on a new installation', async () => {
    expect(await watchAd(database, rewardedAds)).toBe('consentRequired');
    expect(rewardedAds.state.adRequestCount).toBe(0);
  });

  it('no ad is requested after a denial', async () => {
    await setAdConsent(database, 'denied');

    expect(await watchAd(database, rewardedAds)).toBe('consentRequired');
    expect(rewardedAds.state.adRequestCount).toBe(0);
  });
});

describe('with consent', () => {
  beforeEach(() => setAdConsent(database, 'granted'));

  it.each([
    ['watched to the end adds 10 slots', 'earned', 'earned', 40],
    ['that repeats its reward callback adds 10 slots', 'earnedTwice', 'earned', 40],
    ['closed early adds nothing', 'closedEarly', 'closedEarly', 30],
    ['that is unavailable adds nothing', 'unavailable', 'unavailable', 30],
  ])('an ad %s', async (_description, adOutcome, expectedOutcome, expectedLimit) => {
    rewardedAds.state.adOutcome = adOutcome;

    expect(await watchAd(database, rewardedAds)).toBe(expectedOutcome);
    expect(await getLimit()).toBe(expectedLimit);
  });

  it('a failure of the ad network is reported as unavailable', async () => {
    const showAd = () => Promise.reject(new Error('Injected failure of showAd'));

    expect(await watchAd(database, { showAd })).toBe('unavailable');
  });

  it('the reward is stored while the ad is still open', async () => {
    let limitBeforeClose;
    async function showAd(onRewardEarned) {
      onRewardEarned();
      limitBeforeClose = await getLimit();
      return 'closed';
    }

    await watchAd(database, { showAd });

    expect(limitBeforeClose).toBe(40);
  });

  it('a reward that cannot be stored is not reported as earned', async () => {
    await database.execute('PRAGMA query_only = ON');

    await expect(watchAd(database, rewardedAds)).rejects.toThrow('readonly');
  });

  it('no ad is requested once the limit is 100', async () => {
    for (let attemptCount = 0; attemptCount < 8; attemptCount++) {
      await watchAd(database, rewardedAds);
    }

    expect(rewardedAds.state.adRequestCount).toBe(7);
  });

  it('simultaneous rewards never raise the limit above 100', async () => {
    await Promise.all(Array.from({ length: 10 }, () => watchAd(database, rewardedAds)));

    expect(await getLimit()).toBe(100);
  });

  it('no ad is requested with Pro', async () => {
    await buyPro(database, services.billing);

    await watchAd(database, rewardedAds);

    expect(rewardedAds.state.adRequestCount).toBe(0);
  });
});
