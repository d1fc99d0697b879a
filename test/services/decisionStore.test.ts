import AsyncStorage from '@react-native-async-storage/async-storage';
import {createDecision, NOW, readStoredDecisions, storeDecisions} from '../support/records';
import {createSpy} from '../support/spies';
import {openStores} from '../support/stores';

async function readHistoryIds() {
    const {decisions} = await openStores();
    await decisions.loadHistory();
    return decisions.getHistory().map(decision => decision.id);
}

function createDecisions(count) {
    return Array.from({length: count}, (_, index) =>
        createDecision('thai', {id: `id-${index}`, rolledAt: NOW + index}),
    );
}

test('rapid writes lose nothing', async () => {
    const {decisions} = await openStores();

    await Promise.all(createDecisions(50).map(decision => decisions.saveRoll(decision)));

    expect(await readHistoryIds()).toHaveLength(50);
});

test('a slow write is not overtaken by a later one', async () => {
    const {decisions} = await openStores();
    const {setMany} = AsyncStorage;
    createSpy(AsyncStorage, 'setMany').mockImplementationOnce(async entries => {
        await new Promise(resolve => setTimeout(resolve, 100));
        await setMany(entries);
    });
    decisions.saveRoll(createDecision('thai', {id: 'same'}));
    await jest.advanceTimersByTimeAsync(1);

    decisions.saveRoll(createDecision('sushi', {id: 'same'}));
    await jest.advanceTimersByTimeAsync(100);

    expect(await readStoredDecisions()).toMatchObject([{resultCuisineId: 'sushi'}]);
});

test.each(['{"id": "trunc', '{"id": "partial"}', 'null'])('the unreadable record %s is skipped', async text => {
    await storeDecisions(createDecision('thai', {id: 'readable'}));
    await AsyncStorage.setItem('decision:unreadable', text);

    expect(await readHistoryIds()).toEqual(['readable']);
});

test('an unreadable record stays in storage when others change', async () => {
    await storeDecisions(createDecision('thai'));
    await AsyncStorage.setItem('decision:unreadable', '{');
    const {decisions} = await openStores();
    await decisions.loadHistory();

    await decisions.remove(decisions.getHistory());

    expect(await AsyncStorage.getItem('decision:unreadable')).toBe('{');
});

test('a failed write goes out with the next one', async () => {
    const {decisions} = await openStores();
    const [first, second] = createDecisions(2);
    const setMany = createSpy(AsyncStorage, 'setMany').mockRejectedValue(new Error('Disk full'));
    await decisions.saveRoll(first);
    setMany.mockRestore();

    await decisions.saveRoll(second);

    expect(await readHistoryIds()).toEqual(['id-1', 'id-0']);
});

test('a full cache does not block saving a decision', async () => {
    const {decisions} = await openStores();
    await AsyncStorage.setItem('searchCache:large', 'fills the disk');
    const {setMany} = AsyncStorage;
    createSpy(AsyncStorage, 'setMany').mockImplementation(async entries =>
        (await AsyncStorage.getItem('searchCache:large')) ? Promise.reject(new Error('Disk full')) : setMany(entries),
    );

    await decisions.saveRoll(createDecision('thai', {id: 'saved'}));

    expect(await readHistoryIds()).toEqual(['saved']);
});

test('launch reads one decision, whatever the length of History', async () => {
    await storeDecisions(...createDecisions(500));
    const getMany = createSpy(AsyncStorage, 'getMany');

    await openStores();

    expect(getMany.mock.calls).toEqual([[['decision:id-499']]]);
});

test('saving a decision writes only that decision and its id', async () => {
    await storeDecisions(...createDecisions(500));
    const {decisions} = await openStores();
    await decisions.loadHistory();
    const setMany = createSpy(AsyncStorage, 'setMany');

    await decisions.saveRoll(createDecision('thai', {id: 'new'}));

    expect(setMany.mock.calls.flatMap(([entries]) => Object.keys(entries))).toEqual([
        'decision:new',
        'latestDecisionId',
    ]);
});

test('a History longer than one storage call loads whole', async () => {
    await storeDecisions(...createDecisions(1200));

    expect(await readHistoryIds()).toHaveLength(1200);
});

test('after the latest decision is deleted, the one before is the latest at the next launch', async () => {
    await storeDecisions(...createDecisions(2));
    const {decisions} = await openStores();
    await decisions.loadHistory();

    await decisions.remove([decisions.getLatest()]);

    expect((await openStores()).decisions.getLatest().id).toBe('id-0');
});
