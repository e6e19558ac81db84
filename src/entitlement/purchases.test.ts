import { buyPro, restorePro, syncEntitlement } from './purchases';
import { FAKE_RECEIPT_ID } from '../../dev/fakes/fakeBilling';
import { createTestServices, shutDownServices } from '../../test/support/createTestServices';
import { saveRecord, saveTextPosts } from '../../test/support/saveRecord';
import {
  addAdBonusSlots,
  getEntitlement,
  getGroupQuota,
  getPostQuota,
} from '../database/entitlement';
import { createGroup } from '../database/groups';

const FREE = { isPro: false, adBonusSlots: 0, proReceiptId: null };
const PRO = { isPro: true, adBonusSlots: 0, proReceiptId: FAKE_RECEIPT_ID };

let services;
let database;
let billing;

beforeEach(async () => {
  services = await createTestServices();
  ({ database, billing } = services);
});

function refundPro() {
  billing.state.purchaseStatus = 'refunded';
  return syncEntitlement(database, billing);
}

describe('on the free tier', () => {
  it('a purchase grants Pro and stores the receipt', async () => {
    expect(await buyPro(database, billing)).toBe('purchased');
    expect(await getEntitlement(database)).toEqual(PRO);
  });

  it.each([
    ['cancelled', { purchaseOutcome: 'cancelled' }],
    ['failed', { purchaseOutcome: 'failed' }],
    ['unreachable', { storeConnection: 'unreachable' }],
  ])('a purchase that ends as %s changes nothing', async (expectedOutcome, billingState) => {
    Object.assign(billing.state, billingState);

    expect(await buyPro(database, billing)).toBe(expectedOutcome);
    expect(await getEntitlement(database)).toEqual(FREE);
  });

  it.each([
    ['restorePro', restorePro],
    ['syncEntitlement', syncEntitlement],
  ])('%s grants a purchase that only the store has on record', async (_name, sendRequest) => {
    billing.state.purchaseStatus = 'purchased';

    await sendRequest(database, billing);

    expect(await getEntitlement(database)).toEqual(PRO);
  });
});

describe('Pro', () => {
  beforeEach(() => buyPro(database, billing));

  it('has no post limit and no group limit', async () => {
    expect(await getPostQuota(database)).toMatchObject({ limit: null });
    expect(await getGroupQuota(database)).toMatchObject({ limit: null });
  });

  it('is kept after a restart without a connection to the store', async () => {
    const restartedServices = await createTestServices(shutDownServices(services));
    billing.state.storeConnection = 'unreachable';

    await syncEntitlement(restartedServices.database, billing);

    expect(await getEntitlement(restartedServices.database)).toEqual(PRO);
  });

  it('is kept when the store has no record of the purchase', async () => {
    billing.state.purchaseStatus = 'notPurchased';

    expect(await restorePro(database, billing)).toBe('notPurchased');
    expect(await getEntitlement(database)).toEqual(PRO);
  });

  it('is confirmed without a write, which would fail on a full disk', async () => {
    await database.execute('PRAGMA query_only = ON');

    expect(await syncEntitlement(database, billing)).toBe('purchased');
  });
});

describe('a refund', () => {
  beforeEach(() => buyPro(database, billing));

  it('keeps the posts beyond the limit', async () => {
    await saveTextPosts(services, 31);

    await refundPro();

    expect(await getPostQuota(database)).toEqual({ usedCount: 31, limit: 30 });
  });

  it('blocks a new post beyond the limit', async () => {
    await saveTextPosts(services, 31);

    await refundPro();

    await expect(saveRecord(services)).rejects.toMatchObject({ kind: 'QuotaFull' });
  });

  it('keeps the groups beyond the limit', async () => {
    await Promise.all(['A', 'B', 'C', 'D'].map(name => createGroup(database, name)));

    await refundPro();

    expect(await getGroupQuota(database)).toEqual({ usedCount: 4, limit: 3 });
  });

  it('blocks a new group beyond the limit', async () => {
    await Promise.all(['A', 'B', 'C', 'D'].map(name => createGroup(database, name)));

    await refundPro();

    await expect(createGroup(database, 'E')).rejects.toMatchObject({ kind: 'QuotaFull' });
  });

  it('keeps the slots that ads have earned', async () => {
    await addAdBonusSlots(database);

    await refundPro();

    expect(await getEntitlement(database)).toEqual({ ...FREE, adBonusSlots: 10 });
  });
});
