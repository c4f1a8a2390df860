import {DEFAULT_CRITERIA, PROMPTS} from '~/services/constants';
import {createCardSessions} from '~testing/createCardSessions';
import {createMemoryServer} from '~testing/createMemoryServer';
import {
  createAbcEvent,
  createCard,
  createChild,
  createReinforcementEvent,
  createSkill,
} from '~testing/factories';
import {startDevice} from '~testing/startDevice';

import {StaleEventError} from './correctionOperations';
import {deleteEvent, editAbcEvent, editTrial} from './reportsActions';

const INCORRECT = {result: 'incorrect', prompt: 'independent'};
const CORRECT = {result: 'correct', prompt: 'independent'};

const setUpHistory = async (patterns, cardFields, childFields) => {
  const child = createChild(childFields);
  const childId = child.id;
  const skill = createSkill({childId});
  const card = createCard({childId, skillId: skill.id, ...cardFields});
  const history = createCardSessions(card, patterns);
  const trial = history.trial.at(-1);
  const abcEvent = createAbcEvent({childId});
  const server = createMemoryServer();
  const device = await startDevice(server, {
    records: {
      child: [child],
      skill: [skill],
      card: [card],
      ...history,
      abcEvent: [abcEvent],
      reinforcementEvent: [
        createReinforcementEvent({childId, trialId: trial.id}),
      ],
    },
  });
  await device.sync();
  return {
    server,
    device,
    trial,
    abcEvent,
    getStatus: () => device.getRecord('card', card.id).status,
    readLastTrial: async () => (await device.readEvents('trial')).at(-1),
    readLoggedStatuses: async () =>
      (await device.readEvents('statusChange')).map(change => change.toStatus),
  };
};

describe('editTrial', () => {
  it('replaces the trial at the same time', async () => {
    const {device, trial} = await setUpHistory(['+'], {status: 'in_training'});

    await device.dispatch(editTrial({trial, ...INCORRECT}));

    expect(await device.readEvents('trial')).toMatchObject([
      {result: 'incorrect', at: trial.at, replacesTrialId: trial.id},
    ]);
  });

  it('keeps the link to the reinforcer through two edits', async () => {
    const {device, trial, readLastTrial} = await setUpHistory(['+']);

    await device.dispatch(editTrial({trial, ...INCORRECT}));
    await device.dispatch(
      editTrial({trial: await readLastTrial(), ...CORRECT}),
    );

    const [{trialId}] = await device.readEvents('reinforcementEvent');
    expect((await readLastTrial()).replacesTrialId).toBe(trialId);
  });

  it('leaves an unchanged trial as it is', async () => {
    const {device, trial, readLastTrial} = await setUpHistory(['+']);

    await device.dispatch(editTrial({trial, ...CORRECT}));

    expect((await readLastTrial()).id).toBe(trial.id);
  });

  it('leaves one trial when two devices edit it offline', async () => {
    const {server, device, trial} = await setUpHistory(['+']);
    const otherDevice = await startDevice(server);
    await otherDevice.sync();

    await device.dispatch(editTrial({trial, ...INCORRECT}));
    await otherDevice.dispatch(editTrial({trial, ...CORRECT, prompt: 'model'}));
    await device.sync();
    await otherDevice.sync();

    expect(await otherDevice.readEvents('trial')).toMatchObject([INCORRECT]);
  });

  it('refuses a trial that was deleted meanwhile', async () => {
    const {device, trial} = await setUpHistory(['+']);
    await device.dispatch(deleteEvent({...trial, entity: 'trial'}));

    await expect(
      device.dispatch(editTrial({trial, ...INCORRECT})),
    ).rejects.toThrow(StaleEventError);
  });
});

describe('mastery after a correction', () => {
  it.each([
    {
      name: 'falls when the history no longer earns it',
      patterns: ['+++', '+++'],
      card: {status: 'acquired'},
      expected: 'in_training',
    },
    {
      name: 'falls only as far as the history requires',
      patterns: ['+++', '+++', '+++'],
      card: {status: 'mastered'},
      expected: 'acquired',
    },
    {
      name: 'stays when earlier sessions earn it',
      patterns: ['+++', '+++', '--+'],
      card: {status: 'acquired'},
      expected: 'acquired',
    },
    {
      name: 'stays when it was set by hand',
      patterns: ['+++', '+++'],
      card: {status: 'acquired', statusSetBy: 'manual'},
      expected: 'acquired',
    },
    {
      name: 'stays when it was earned under easier criteria',
      patterns: ['+++', '+++'],
      card: {status: 'acquired'},
      child: {criteria: {...DEFAULT_CRITERIA, acquiredSessions: 3}},
      expected: 'acquired',
    },
  ])('$name', async ({patterns, card, child, expected}) => {
    const {device, trial, getStatus} = await setUpHistory(
      patterns,
      card,
      child,
    );

    await device.dispatch(editTrial({trial, ...INCORRECT}));
    await device.sync();

    expect(getStatus()).toBe(expected);
  });

  it('rises again when the edit is reversed, and logs both changes', async () => {
    const {device, trial, readLastTrial, readLoggedStatuses} =
      await setUpHistory(['+++', '+++'], {status: 'acquired'});

    await device.dispatch(editTrial({trial, ...INCORRECT}));
    await device.dispatch(
      editTrial({trial: await readLastTrial(), ...CORRECT}),
    );

    expect(await readLoggedStatuses()).toEqual(['in_training', 'acquired']);
  });

  it.each([
    [null, 'not_started'],
    ['2020-01-01T00:00:00.000Z', 'in_training'],
  ])(
    'with reopenedAt %s, deleting the only trial leaves %s',
    async (reopenedAt, expected) => {
      const {device, trial, getStatus} = await setUpHistory(['+'], {
        status: 'in_training',
        reopenedAt,
      });

      await device.dispatch(deleteEvent({...trial, entity: 'trial'}));

      expect(getStatus()).toBe(expected);
    },
  );
});

describe('deleteEvent', () => {
  it('keeps the reinforcer of a deleted trial', async () => {
    const {device, trial} = await setUpHistory(['+']);

    await device.dispatch(deleteEvent({...trial, entity: 'trial'}));

    expect(await device.readEvents('trial')).toEqual([]);
    expect(await device.readEvents('reinforcementEvent')).toHaveLength(1);
  });
});

describe('editAbcEvent', () => {
  it('replaces the event on the server, at the same time', async () => {
    const {server, device, abcEvent} = await setUpHistory(['+']);

    await device.dispatch(
      editAbcEvent({
        event: abcEvent,
        antecedent: '',
        behavior: 'Humming',
        consequence: abcEvent.consequence,
        durationSec: 5,
        intensity: 2,
      }),
    );
    await device.sync();

    expect(server.account.listRecords('abcEvent')).toMatchObject([
      {behavior: 'Humming', durationSec: 5, intensity: 2, at: abcEvent.at},
    ]);
  });
});

describe.each([
  [
    'trial',
    (trial, count) => editTrial({trial, ...CORRECT, prompt: PROMPTS[count]}),
  ],
  [
    'abcEvent',
    (event, count) => editAbcEvent({...event, event, durationSec: count}),
  ],
])('deleting a %s that an offline device edited', (entity, createEdit) => {
  it.each([
    {editCount: 1, isDeletionFirst: true},
    {editCount: 1, isDeletionFirst: false},
    {editCount: 5, isDeletionFirst: true},
  ])('leaves no replacement: %j', async ({editCount, isDeletionFirst}) => {
    const {server, device} = await setUpHistory(['+']);
    const editingDevice = await startDevice(server);
    await editingDevice.sync();

    const [event] = await device.readEvents(entity);
    await device.dispatch(deleteEvent({...event, entity}));
    for (let count = 1; count <= editCount; count += 1) {
      const [currentEvent] = await editingDevice.readEvents(entity);
      await editingDevice.dispatch(createEdit(currentEvent, count));
    }
    if (isDeletionFirst) {
      await device.sync();
    }
    await editingDevice.sync();
    await device.sync();
    await editingDevice.sync();

    expect(await device.readEvents(entity)).toEqual([]);
    expect(await editingDevice.readEvents(entity)).toEqual([]);
  });
});
