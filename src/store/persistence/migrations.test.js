import {createMemoryStorage} from '~testing/createMemoryStorage';

import {JsonStorage} from './JsonStorage';
import {migrateStorage, NewerSchemaError} from './migrations';

const openStorageAtVersion = async version => {
  const asyncStorage = createMemoryStorage();
  await asyncStorage.setItem('schemaVersion', String(version));
  return JsonStorage.open(asyncStorage);
};

describe('migrateStorage', () => {
  it('runs only the migrations after the stored version', async () => {
    const migrations = [jest.fn(), jest.fn()];
    await migrateStorage(await openStorageAtVersion(2), migrations);
    expect(migrations.map(migration => migration.mock.calls.length)).toEqual([
      0, 1,
    ]);
  });

  it('keeps the version of the last migration that finished', async () => {
    const storage = await openStorageAtVersion(1);
    const migrations = [
      jest.fn(),
      jest.fn().mockRejectedValue(new Error('Killed')),
    ];
    await expect(migrateStorage(storage, migrations)).rejects.toThrow('Killed');
    expect(await storage.read('schemaVersion')).toBe(2);
  });

  it('refuses a newer format', async () => {
    await expect(
      migrateStorage(await openStorageAtVersion(99)),
    ).rejects.toThrow(NewerSchemaError);
  });
});
