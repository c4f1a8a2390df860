import {createCard, createSkill} from '~testing/factories';

import {formatFinding} from './formatFinding';

const subject = {card: createCard(), skill: createSkill()};

test.each([
  [
    {
      type: 'prompt_dependence',
      sessionCount: 5,
      promptedCount: 12,
      correctCount: 15,
      ...subject,
    },
    'Cow (Farm animals) relies on prompts',
    '12 of 15 correct answers in the last 5 sessions needed a prompt.',
  ],
  [
    {
      type: 'needs_review',
      correctCount: 1,
      trialCount: 3,
      percent: 90,
      ...subject,
    },
    'Cow (Farm animals) needs review',
    'The last check had 1 of 3 correct, under the 90% for mastery.',
  ],
  [
    {
      type: 'stalled',
      sessionCount: 5,
      percents: [50, 25, 75, 25, 50],
      requireIndependent: true,
      ...subject,
    },
    'Cow (Farm animals) has stalled',
    'Of the last 5 sessions, the latest is no better than the first: 50%, 25%, 75%, 25%, 50%. Only independent answers count.',
  ],
  [
    {type: 'position_bias', position: 'last', count: 14, touchCount: 20},
    'Often picks the same spot',
    '14 of the last 20 touches were on the last card, so this may be guessing.',
  ],
  [
    {
      type: 'checks_due',
      dueDate: '2020-05-27',
      cards: ['Cow', 'Pig', 'Hen', 'Goat', 'Duck'].map(targetResponse =>
        createCard({targetResponse}),
      ),
    },
    '5 mastered cards are due for a check',
    'Due since May 27, 2020: Cow, Pig, Hen and 2 more.',
  ],
])('states the evidence of finding %#', (finding, title, evidence) => {
  expect(formatFinding(finding)).toEqual({title, evidence});
});
