import Papa from 'papaparse';

import {
  createAbcEvent,
  createCard,
  createDay,
  createReinforcementEvent,
  createSession,
  createSkill,
  createTrial,
} from '~testing/factories';

import {createEventsCsv} from './eventsCsv';

const PROGRAM = {
  skillsById: {skill: createSkill()},
  cardsById: {card: createCard({skillId: 'skill'})},
};

const createText = (...days) => {
  const csv = createEventsCsv(PROGRAM);
  return csv.header + days.map(createDay).map(csv.formatDay).join('');
};

const parseRows = text =>
  Papa.parse(text, {header: true, skipEmptyLines: true}).data;

const exportReinforcer = reinforcer =>
  parseRows(
    createText({reinforcementEvents: [createReinforcementEvent({reinforcer})]}),
  )[0].Reinforcer;

describe('createEventsCsv', () => {
  it('writes a trial in its recorded local time', () => {
    const trial = createTrial({
      cardId: 'card',
      sessionId: 'session',
      prompt: 'verbal',
      utcOffsetMin: -300,
    });
    const session = createSession({id: 'session', instructorName: 'Ann'});
    expect(
      createText({sessions: [session], trials: [trial]}).split('\r\n')[1],
    ).toBe(
      '2027-01-10,04:00:00,UTC-05:00,Trial,Teaching,Ann,Farm animals,Cow,Correct,Verbal,No,,,,,,,session',
    );
  });

  it('writes a behavior event', () => {
    expect(
      parseRows(createText({abcEvents: [createAbcEvent({durationSec: 20})]})),
    ).toMatchObject([
      {
        Event: 'Behavior',
        Antecedent: 'Toy put away',
        Behavior: 'Throwing',
        Consequence: 'Short break',
        'Duration (seconds)': '20',
      },
    ]);
  });

  it('finds the session of a trial after midnight', () => {
    const text = createText(
      {sessions: [createSession({id: 'session', type: 'baseline'})]},
      {trials: [createTrial({sessionId: 'session'})]},
    );
    expect(parseRows(text)).toMatchObject([{'Session type': 'Baseline'}]);
  });

  it('starts with a byte order mark', () => {
    expect(createText()).toMatch(/^\ufeffDate,/);
  });

  it.each(['Crème, "brûlée"', '气泡 🫧', 'two\nlines'])(
    'keeps the text %p',
    text => {
      expect(exportReinforcer(text)).toBe(text);
    },
  );

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+1'])(
    'keeps %p from being a formula',
    text => {
      expect(exportReinforcer(text)).toBe(`'${text}`);
    },
  );
});
