export const skillDetail = {
  criteria_one: 'Goal: mastered at {{percent}}% in 1 session',
  criteria_other:
    'Goal: mastered at {{percent}}% in {{count}} sessions in a row',
  editSkill: 'Edit skill',
  addCard: 'Add card',
  addList: 'Add a list',
  teachingNotes: 'How to teach it',
  filter: 'Filter by status',
  filterOption: '{{label}} {{count}}',
  showMore: 'Show {{count}} more',
  needsReview: 'Needs review',
  emptyTitle: 'No cards yet',
  emptyMessage: 'Make one with a picture, or paste a list to add many at once.',
  removedTitle: 'This skill was deleted',
  removedMessage: 'Its past trials are still in Reports and Graphs.',
  backToProgram: 'Back to Program',
  instruction: 'You say: “{{text}}”',
  instructionWithAction: 'Instruction: {{text}}',
  menu: {
    status: 'Status',
    statusHint:
      'Cardlark updates this after each session. A status that you choose stays until you reset it.',
    reviewHint:
      'The last check was under the mastery level. Reopen the card to teach it again.',
    reset: 'Reset to automatic',
    reopen: 'Reopen',
    reopenHint: 'Reopen puts a learned card back in training.',
    order: 'Order',
    position: 'Card {{number}} of {{cardCount}}',
    moveUp: 'Move up',
    moveDown: 'Move down',
    edit: 'Edit card',
    delete: 'Delete card',
  },
  confirmations: {
    reopen: {
      title: 'Teach “{{label}}” again?',
      message:
        'It goes back to In training, and only new sessions count toward mastery. Past trials stay in Reports and Graphs.',
      confirm: 'Reopen',
      done: 'Card reopened',
    },
    delete: {
      title: 'Delete “{{label}}”?',
      message:
        'It leaves the program, and photos that you added to it are erased. Past trials stay in Reports and Graphs.',
      confirm: 'Delete',
      done: 'Card deleted',
    },
  },
};
