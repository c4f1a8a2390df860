import {recordAbcEvent} from '~/store/session/sessionActions';
import {createMemoryServer} from '~testing/createMemoryServer';
import {startApp} from '~testing/startApp';
import {startDevice, syncInTurn} from '~testing/startDevice';

import {
  addQuickFillItem,
  deleteQuickFillItem,
  renameQuickFillItem,
} from './quickFillActions';
import {selectQuickFillItems} from './quickFillSelectors';

const getItems = store => selectQuickFillItems(store.getState(), 'behavior');

const getTexts = store => getItems(store).map(item => item.text);

const recordBehavior = (store, behavior) =>
  store.dispatch(
    recordAbcEvent({
      childId: 'child',
      antecedent: '',
      behavior,
      consequence: '',
      durationSec: null,
      intensity: 1,
    }),
  );

it('suggests items without storing any', async () => {
  const {store} = await startApp();
  expect(getTexts(store)).toEqual([
    'Crying',
    'Throwing',
    'Leaving seat',
    'Hitting',
  ]);
  expect(store.getState().records.quickFillItem).toEqual({});
});

it('puts the most used item first', async () => {
  const {store} = await startApp();
  await recordBehavior(store, 'Hitting');
  await recordBehavior(store, 'Hitting');
  expect(getItems(store)[0]).toMatchObject({text: 'Hitting', useCount: 2});
});

it('records typed text as the item that it spells', async () => {
  const {store} = await startApp();
  expect(await recordBehavior(store, 'leaving SEAT')).toMatchObject({
    behavior: 'Leaving seat',
    sessionId: null,
  });
});

it('stores a suggestion under the same id on two devices', async () => {
  const devices = [await startApp(), await startApp()];
  const ids = [];
  for (const {store} of devices) {
    await recordBehavior(store, 'Crying');
    ids.push(...Object.keys(store.getState().records.quickFillItem));
  }
  expect(ids).toEqual([expect.any(String), ids[0]]);
});

it('keeps a renamed suggestion when a stale device first uses it', async () => {
  const server = createMemoryServer();
  const tablet = await startDevice(server);
  const phone = await startDevice(server, {isOnline: false});
  await tablet.dispatch(
    renameQuickFillItem({item: getItems(tablet.store)[0], text: 'Sobbing'}),
  );
  await recordBehavior(phone.store, 'Crying');
  phone.network.isOnline = true;
  await syncInTurn(tablet, phone);
  expect(getTexts(phone.store)[0]).toBe('Sobbing');
});

it('adds an item', async () => {
  const {store} = await startApp();
  await store.dispatch(addQuickFillItem({list: 'behavior', text: 'Biting'}));
  expect(getTexts(store)).toEqual([
    'Biting',
    'Crying',
    'Throwing',
    'Leaving seat',
    'Hitting',
  ]);
});

it('renames a suggestion', async () => {
  const {store} = await startApp();
  await store.dispatch(
    renameQuickFillItem({item: getItems(store)[0], text: 'Sobbing'}),
  );
  expect(getTexts(store)).toEqual([
    'Sobbing',
    'Throwing',
    'Leaving seat',
    'Hitting',
  ]);
});

it('deletes a suggestion', async () => {
  const {store} = await startApp();
  await store.dispatch(deleteQuickFillItem(getItems(store)[0]));
  expect(getTexts(store)).toEqual(['Throwing', 'Leaving seat', 'Hitting']);
});
