import {createMemoryStorage} from '~testing/createMemoryStorage';
import {createCard, createChild, createTrial} from '~testing/factories';

import {Database} from './Database';
import {createUpsertChange} from './entities';

const CHILD = createChild({id: 'child'});
const TRIAL = createTrial({id: 'trial', childId: 'child'});

const openDatabase = async (storage = createMemoryStorage()) => {
  const onCommit = jest.fn();
  const database = await Database.open(storage, onCommit);
  const run = operation => database.runTransaction(operation);
  return {
    storage,
    onCommit,
    run,
    save: (...args) => run(transaction => transaction.save(...args)),
    remove: (...args) => run(transaction => transaction.remove(...args)),
    readTrials: async () =>
      (await run(transaction => transaction.readDay('child', '2027-01-10')))
        .trials,
  };
};

const listKeys = async (storage, prefix = '') =>
  (await storage.getAllKeys()).filter(key => key.startsWith(prefix)).sort();

afterEach(() => jest.restoreAllMocks());

describe('a transaction', () => {
  it('stores a trial, its aggregate and its outbox entry in one write', async () => {
    const {storage, save} = await openDatabase();
    const setMany = jest.spyOn(storage, 'setMany');
    await save('trial', TRIAL);
    expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual(
      [
        [
          'day/child/2027-01-10',
          'aggregate/child/2027-01-10',
          'outbox/000000000001',
        ],
      ],
    );
  });

  it('reads nothing to add a trial to the day last edited', async () => {
    const {storage, save} = await openDatabase();
    await save('trial', TRIAL);
    const getMany = jest.spyOn(storage, 'getMany');
    await save('trial', {...TRIAL, id: 'next'});
    expect(getMany).not.toHaveBeenCalled();
  });

  it('keeps a pulled trial of the day last edited', async () => {
    const {run, save, readTrials} = await openDatabase();
    const trial = await save('trial', TRIAL);
    await run(transaction =>
      transaction.applyRemoteChange(
        createUpsertChange('trial', {...trial, id: 'pulled'}),
      ),
    );
    await save('trial', {...TRIAL, id: 'next'});
    expect((await readTrials()).map(({id}) => id)).toEqual([
      'trial',
      'pulled',
      'next',
    ]);
  });

  it('keeps every trial when writes overlap', async () => {
    const {save, readTrials} = await openDatabase();
    await Promise.all(['a', 'b', 'c'].map(id => save('trial', {...TRIAL, id})));
    expect((await readTrials()).map(trial => trial.id)).toEqual([
      'a',
      'b',
      'c',
    ]);
  });

  it('changes nothing when its write fails', async () => {
    const {storage, run, save, onCommit} = await openDatabase();
    jest
      .spyOn(storage, 'setMany')
      .mockRejectedValueOnce(new Error('Disk full'));
    await expect(save('child', CHILD)).rejects.toThrow('Disk full');
    expect(onCommit).not.toHaveBeenCalled();
    expect(await run(transaction => transaction.listRecords('child'))).toEqual(
      [],
    );
  });

  it('does not overwrite a day that it failed to read', async () => {
    const {storage, save: saveBeforeRelaunch} = await openDatabase();
    await saveBeforeRelaunch('trial', TRIAL);
    const {save, readTrials} = await openDatabase(storage);
    jest.spyOn(storage, 'getMany').mockResolvedValueOnce({});
    await expect(save('trial', {...TRIAL, id: 'next'})).rejects.toThrow(
      'no value for existing key',
    );
    expect(await readTrials()).toMatchObject([{id: 'trial'}]);
  });

  it('refuses a value that Android could not read back', async () => {
    const {run} = await openDatabase();
    await expect(
      run(transaction => transaction.setValue('text', 'é'.repeat(1_000_001))),
    ).rejects.toThrow('exceeds 2000000 bytes');
  });

  it('continues the outbox sequence after a relaunch', async () => {
    const {storage, save} = await openDatabase();
    await save('child', CHILD);
    await (await openDatabase(storage)).save('trial', TRIAL);
    expect(await listKeys(storage, 'outbox')).toEqual([
      'outbox/000000000001',
      'outbox/000000000002',
    ]);
  });
});

describe('updatedAt', () => {
  it('increases when the clock moves back', async () => {
    const {save} = await openDatabase();
    const now = jest
      .spyOn(Date, 'now')
      .mockReturnValue(Date.parse('2027-01-10T10:00:00Z'));
    await save('child', CHILD);
    now.mockReturnValue(Date.parse('2027-01-10T09:00:00Z'));
    expect((await save('child', CHILD)).updatedAt).toBe(
      '2027-01-10T10:00:00.001Z',
    );
  });

  it('is kept by an automatic change', async () => {
    const {save} = await openDatabase();
    const card = await save('card', createCard());
    const promotedCard = await save(
      'card',
      {...card, status: 'acquired'},
      {isAutomatic: true},
    );
    expect(promotedCard.updatedAt).toBe(card.updatedAt);
  });
});

describe('a deletion', () => {
  it('wins over a later pulled copy of the event', async () => {
    const {run, save, remove, readTrials} = await openDatabase();
    const trial = await save('trial', TRIAL);
    await remove('trial', trial);
    await run(transaction =>
      transaction.applyRemoteChange(createUpsertChange('trial', trial)),
    );
    expect(await readTrials()).toEqual([]);
  });

  const seedChild = async ({run, save}) => {
    await save('child', CHILD);
    await save('card', createCard({childId: 'child'}));
    await save('trial', TRIAL);
    await run(transaction =>
      transaction.setValue('activeSession', {childId: 'child'}),
    );
  };
  const listKeysOutsideOutbox = async storage =>
    (await listKeys(storage)).filter(key => !key.startsWith('outbox'));

  it('of a child erases their records, days and values', async () => {
    const database = await openDatabase();
    await seedChild(database);
    await database.remove('child', CHILD);
    expect(await listKeysOutsideOutbox(database.storage)).toEqual([
      'schemaVersion',
      'tombstone/child/child',
    ]);
  });

  it('of a child is completed by the next launch after a kill', async () => {
    const database = await openDatabase();
    await seedChild(database);
    jest
      .spyOn(database.storage, 'removeMany')
      .mockRejectedValueOnce(new Error('Killed'));
    await database.remove('child', CHILD);
    await openDatabase(database.storage);
    expect(await listKeysOutsideOutbox(database.storage)).toEqual([
      'schemaVersion',
      'tombstone/child/child',
    ]);
  });
});
