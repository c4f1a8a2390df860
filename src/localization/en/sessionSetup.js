export const sessionSetup = {
  type: 'Session type',
  types: {
    teaching: 'Teaching',
    baseline: 'Baseline',
    maintenance: 'Maintenance',
  },
  typeHints: {
    teaching: 'Teach with help and rewards. The results count toward mastery.',
    baseline:
      'See what {{name}} already knows, with no help. It doesn’t count toward mastery.',
    maintenance:
      'Check that mastered cards are still known, 1, 2, 4 and 8 weeks later.',
  },
  maintenanceDue: 'Maintenance · {{count}} due',
  selectedCount: '{{selectedCount}} of {{cards}}',
  selectAll: 'Select all',
  selectAllLabel: 'Select all: {{name}}',
  clear: 'Clear',
  clearLabel: 'Clear: {{name}}',
  maintenance: {
    due: 'Due now',
    scheduled: 'Due {{date}}',
    needs_review: 'Needs review',
    complete: 'All checks done',
  },
  options: 'Options',
  order: 'Card order',
  orders: {random: 'Random', sequential: 'Sequential'},
  errorCorrection: 'Error correction',
  errorCorrectionHint:
    'After a miss, the card repeats with help, then without, and comes back later.',
  start: 'Start session',
  plan: '{{cards}} · about {{trials}} for every card to count',
  planWithoutMastery: '{{cards}} selected',
  nothingSelected: 'Choose at least one card.',
  nothingToSelect: 'No mastered cards to check yet.',
  nothingDue: 'Nothing is due. Choose cards to check them anyway.',
  tooManyCards: 'A session holds up to {{max, number}} cards.',
  emptyTitle: 'No cards to teach yet',
  emptyMessage: 'Add a skill to {{name}}’s program, then come back to start.',
  openProgram: 'Go to Program',
  noMasteredTitle: 'Nothing to check yet',
  noMasteredMessage: 'Cards appear here once they’re mastered.',
  guide: {
    title: 'How a trial works',
    confirm: 'Got it',
    start: 'Got it, let’s start',
    steps: {
      ask: {
        title: 'Show the card and ask',
        message:
          'Say the instruction once, then wait about 5 seconds. Words in (parentheses) are things to do, not to say.',
      },
      prompt: {
        title: 'Help if needed',
        message:
          'Help is called a prompt: you point (Gestural), hint (Verbal), show (Model) or guide the hands (physical). Tap the one you gave. Independent means no help.',
      },
      score: {
        title: 'Tap what happened',
        message:
          'Correct, Incorrect or No response. When the card shows choices, your child’s touch scores it. Undo lasts 10 seconds.',
      },
      reinforce: {
        title: 'Reward right away',
        message:
          'A reward is called a reinforcer: praise, bubbles, a favorite toy. Cardlark tells you when one is due.',
      },
    },
  },
};
