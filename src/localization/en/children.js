export const children = {
  title: 'Children',
  subtitle: 'Choose who you’re teaching today',
  add: 'Add child',
  emptyTitle: 'Add your first child.',
  emptyMessage:
    'Each child gets their own cards, sessions and progress. A first name is all you need.',
  edit: 'Edit {{name}}',
  skillCount_zero: 'No skills yet',
  skillCount_one: '1 active skill',
  skillCount_other: '{{count}} active skills',
  lastSession: 'Last session {{day}}',
  noSessions: 'No sessions yet',
  noRecentSessions: 'No recent sessions',
  removedTitle: 'This child was deleted',
  removedMessage: 'The profile and its records were deleted on another device.',
  backToChildren: 'Back to Children',
};
