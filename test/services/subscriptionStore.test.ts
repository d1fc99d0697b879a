import {FakeBilling} from '../../dev/FakeBilling';
import {UnavailableBilling} from '../../src/services/UnavailableBilling';
import {DAY_MS, NOW, storeCachedEntitlement} from '../support/records';
import {openStores} from '../support/stores';

async function openSubscription(outcome) {
    const billing = Object.assign(new FakeBilling(), {outcome});
    return (await openStores(billing)).subscription;
}

test('an unreachable service leaves the cached entitlement in force', async () => {
    await storeCachedEntitlement({expiresAt: NOW - 2 * DAY_MS});
    const subscription = await openSubscription('unreachable');

    await subscription.refresh();

    expect(subscription.isSubscribed()).toBe(true);
});

test('an answer that takes over 10 seconds is ignored', async () => {
    await storeCachedEntitlement();
    const subscription = await openSubscription('slow');

    subscription.refresh();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(subscription.isSubscribed()).toBe(true);
});

test('an inactive answer ends access at once', async () => {
    await storeCachedEntitlement();
    const subscription = await openSubscription('succeed');

    await subscription.refresh();

    expect(subscription.isSubscribed()).toBe(false);
});

test('a refresh that started before a purchase does not undo it', async () => {
    const billing = new FakeBilling();
    const staleEntitlement = await billing.getEntitlement();
    billing.getEntitlement = () => new Promise(resolve => setTimeout(resolve, 1000, staleEntitlement));
    const {subscription} = await openStores(billing);
    subscription.refresh();

    await subscription.purchase('plus.weekly');
    await jest.advanceTimersByTimeAsync(1000);

    expect(subscription.isSubscribed()).toBe(true);
});

describe('UnavailableBilling', () => {
    test('refuses a purchase', async () => {
        await expect(new UnavailableBilling().purchase('plus.yearly')).rejects.toThrow('no store billing');
    });

    test.each(['restore', 'refresh'])('grants nothing on %s, even over a cached entitlement', async methodName => {
        await storeCachedEntitlement();
        const {subscription} = await openStores(new UnavailableBilling());

        await subscription[methodName]();

        expect(subscription.isSubscribed()).toBe(false);
    });
});
