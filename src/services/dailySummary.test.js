import {summarizeDay} from './dailySummary';

const createTrialEvent = fields => ({
  entity: 'trial',
  sessionId: 'morning',
  skillId: 'animals',
  skillName: 'Animals',
  cardId: 'cow',
  cardLabel: 'Cow',
  result: 'correct',
  prompt: 'independent',
  isCorrection: false,
  utcOffsetMin: -300,
  ...fields,
});

describe('summarizeDay', () => {
  it('counts a correction as a trial without scoring it', () => {
    const summary = summarizeDay([
      createTrialEvent(),
      createTrialEvent({prompt: 'model'}),
      createTrialEvent({result: 'no_response', sessionId: 'evening'}),
      createTrialEvent({isCorrection: true}),
    ]);

    expect(summary).toMatchObject({
      totalTrialCount: 4,
      sessionCount: 2,
      counts: {trialCount: 3, correctCount: 2, independentCorrectCount: 1},
    });
  });

  it('keeps two cards with the same label apart', () => {
    const {skills} = summarizeDay([
      createTrialEvent(),
      createTrialEvent({cardId: 'calf', result: 'incorrect'}),
    ]);

    expect(skills).toMatchObject([
      {
        label: 'Animals',
        cards: [
          {label: 'Cow', counts: {correctCount: 1}},
          {label: 'Cow', counts: {correctCount: 0}},
        ],
      },
    ]);
  });

  it('detects a clock change', () => {
    const summary = summarizeDay([
      createTrialEvent({utcOffsetMin: -240}),
      createTrialEvent({utcOffsetMin: -300}),
    ]);

    expect(summary.hasSeveralUtcOffsets).toBe(true);
  });
});
