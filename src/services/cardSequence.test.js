import fc from 'fast-check';
import chunk from 'lodash/chunk';

import {getNextTurn} from './cardSequence';

const SEQUENTIAL = {
  id: 'session',
  cardOrder: 'sequential',
  isErrorCorrectionEnabled: false,
};
const CORRECTING = {...SEQUENTIAL, isErrorCorrectionEnabled: true};
const RESULTS = {'+': 'correct', '-': 'incorrect', 0: 'no_response'};

/** Answers each turn as `pattern` says (+ correct, - incorrect, 0 no response, s skip) and returns the turns shown. */
const simulateTurns = (session, cards, pattern) => {
  const trials = [];
  const skips = [];
  return [...pattern].map((symbol, at) => {
    const turn = getNextTurn({session, cardIds: [...cards], trials, skips});
    if (symbol === 's') {
      skips.push({cardId: turn.cardId, at});
    } else {
      trials.push({...turn, result: RESULTS[symbol], at});
    }
    return turn;
  });
};

/** Returns the cards shown, with correction trials in lowercase. */
const simulateCardOrder = (...parameters) =>
  simulateTurns(...parameters)
    .map(({cardId, isCorrection}) =>
      isCorrection ? cardId.toLowerCase() : cardId,
    )
    .join('');

it('repeats sequential cards in rounds', () => {
  expect(simulateCardOrder(SEQUENTIAL, 'ABC', '+-+0+++')).toBe('ABCABCA');
});

it('brings a skipped card back in the next round', () => {
  expect(simulateCardOrder(SEQUENTIAL, 'ABC', '+s+++')).toBe('ABCAB');
});

it('has no turn without cards', () => {
  expect(
    getNextTurn({session: SEQUENTIAL, cardIds: [], trials: [], skips: []}),
  ).toBeNull();
});

describe('random order', () => {
  const assertForRandomSessions = checkCards =>
    fc.assert(
      fc.property(
        fc.uuid(),
        fc.constantFrom('AB', 'ABC', 'ABCDE'),
        (id, cards) => {
          const session = {...SEQUENTIAL, id, cardOrder: 'random'};
          checkCards(simulateCardOrder(session, cards, '+'.repeat(30)), cards);
        },
      ),
      {seed: 20270110, numRuns: 50},
    );

  it('shows every card once in each round', () => {
    assertForRandomSessions((shownCards, cards) => {
      for (const round of chunk(shownCards, cards.length)) {
        expect(round.sort().join('')).toBe(cards);
      }
    });
  });

  it('never repeats a card back to back', () => {
    assertForRandomSessions(shownCards =>
      expect(shownCards).not.toMatch(/(.)\1/),
    );
  });

  it('shuffles each round anew', () => {
    const session = {...SEQUENTIAL, cardOrder: 'random'};
    const shownCards = simulateCardOrder(session, 'ABCDEF', '+'.repeat(12));
    expect(shownCards.slice(0, 6)).not.toBe(shownCards.slice(6));
  });
});

describe('error correction', () => {
  it('asks with a prompt, without one, a different card, then the card again', () => {
    expect(
      simulateTurns(CORRECTING, 'ABC', '-+++++').map(
        turn => `${turn.cardId} ${turn.step}`,
      ),
    ).toEqual([
      'A regular',
      'A prompted',
      'A unprompted',
      'B regular',
      'A retest',
      'C regular',
    ]);
  });

  it.each([
    ['treats no response as an error', 'ABC', '0++++', 'AaaBA'],
    ['moves on after an error in a correction', 'ABC', '---++', 'AaaBA'],
    ['reaches every card when all are missed', 'ABC', '---------', 'AaaBbbCcc'],
    ['ends on a skip', 'ABC', '-s++', 'AaBC'],
    ['works with one card', 'A', '-+++', 'AaaA'],
  ])('%s', (_name, cards, pattern, expected) => {
    expect(simulateCardOrder(CORRECTING, cards, pattern)).toBe(expected);
  });

  it('ends when the missed card is deleted', () => {
    const trials = [{cardId: 'A', result: 'incorrect', at: 0}];
    expect(
      getNextTurn({session: CORRECTING, cardIds: ['B'], trials, skips: []}),
    ).toEqual({cardId: 'B', step: 'regular', isCorrection: false});
  });
});
