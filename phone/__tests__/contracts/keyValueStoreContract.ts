import type { KeyValueStore } from '../../../src/services/device/storage';

export function testKeyValueStoreContract(
  createStore: () => KeyValueStore,
  { hasRowLimit = true } = {},
) {
  let store: KeyValueStore;
  beforeEach(() => {
    store = createStore();
  });

  test('getItems returns values in key order, with null for a missing key', async () => {
    await store.setItem('a', '今日は𠮷😀');
    await store.setItem('b', '');
    expect(await store.getItems(['b', 'missing', 'a'])).toEqual(['', null, '今日は𠮷😀']);
  });

  test('getItems returns an empty array for no keys', async () => {
    expect(await store.getItems([])).toEqual([]);
  });

  test('setItem replaces a value', async () => {
    await store.setItem('a', 'first');
    await store.setItem('a', 'second');
    expect(await store.getItems(['a'])).toEqual(['second']);
  });

  test('a read does not see a write that was called after it', async () => {
    await store.setItem('a', 'first');
    const [values] = await Promise.all([store.getItems(['a']), store.setItem('a', 'second')]);
    expect(values).toEqual(['first']);
  });

  test('removeItems deletes only the given keys and ignores missing ones', async () => {
    await store.setItem('a', '1');
    await store.setItem('b', '2');
    await store.removeItems(['a', 'missing']);
    expect(await store.listKeys()).toEqual(['b']);
  });

  if (!hasRowLimit) return;

  test('an oversized row fails only the read that asks for it', async () => {
    await store.setItem('small', '1');
    await store.setItem('large', 'あ'.repeat(1_000_000));
    const results = await Promise.allSettled([
      store.getItems(['large']),
      store.getItems(['small']),
    ]);
    expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
  });
}
