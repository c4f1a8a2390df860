export const program = {
  newSkill: 'New skill',
  addFromLibrary: 'Add from library',
  noCards: 'No cards yet',
  cardLimit:
    'A skill holds up to {{max}} cards. Delete some, or start a new skill.',
  historyFailed: 'We couldn’t open the past sessions',
  starter: {
    title: 'Choose where {{name}} starts',
    message:
      'Each starter program is a few ready-made skills. You can add or remove skills at any time.',
    start: 'Start with {{name}}',
    size_one: '1 skill · {{cards}}',
    size_other: '{{count}} skills · {{cards}}',
    added: '{{name}} added',
  },
  firstSession: {
    title: 'Ready for the first session',
    message:
      'Sit with {{name}}, keep a favorite treat or toy nearby, and try a few cards. Five minutes is plenty.',
    action: 'Set up a session',
  },
  attention: {
    title: 'Needs attention',
    showAll: 'Show all {{count}}',
    showFewer: 'Show fewer',
    titles: {
      stalled: '{{label}} ({{skillName}}) has stalled',
      prompt_dependence: '{{label}} ({{skillName}}) relies on prompts',
      position_bias: 'Often picks the same spot',
      checks_due_one: '1 mastered card is due for a check',
      checks_due_other: '{{count}} mastered cards are due for a check',
      needs_review: '{{label}} ({{skillName}}) needs review',
    },
    evidence: {
      stalled:
        'Of the last {{sessionCount}} sessions, the latest is no better than the first: {{percents}}.',
      prompt_dependence:
        '{{promptedCount}} of {{correctCount}} correct answers in the last {{sessionCount}} sessions needed a prompt.',
      position_bias:
        '{{count}} of the last {{touchCount}} touches were on the {{position}} card, so this may be guessing.',
      checks_due: 'Due since {{date}}: {{labels}}.',
      needs_review:
        'The last check had {{correctCount}} of {{trialCount}} correct, under the {{percent}}% for mastery.',
    },
    independentOnly: '{{evidence}} Only independent answers count.',
    moreLabels: '{{labels}} and {{count}} more',
    positions: {first: 'first', second: 'second', third: 'third', last: 'last'},
  },
};
