import {createMemoryStorage} from '~testing/createMemoryStorage';

describe('createMemoryStorage', () => {
  it('returns null for a missing key', async () => {
    const storage = createMemoryStorage({stored: 'value'});

    expect(await storage.getMany(['stored', 'missing'])).toEqual({
      stored: 'value',
      missing: null,
    });
  });

  it('writes nothing when one value of setMany exceeds 2 MB', async () => {
    const storage = createMemoryStorage();

    await expect(
      storage.setMany({small: 'a', large: 'é'.repeat(1024 * 1024 + 1)}),
    ).rejects.toThrow('The value of key "large" exceeds 2097152 bytes');
    expect(await storage.getAllKeys()).toEqual([]);
  });

  it('rejects a call with 1,000 keys', async () => {
    const keys = Array.from({length: 1000}, (_, index) => `key${index}`);

    await expect(createMemoryStorage().getMany(keys)).rejects.toThrow(
      'The call has 1000 keys; the limit is 999',
    );
  });
});
