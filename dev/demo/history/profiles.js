/** The demo's children. A history with more children repeats them under numbered names. */
export const PROFILES = [
  {
    firstName: 'Maya',
    ageYears: 4,
    instructorName: 'Dana',
    schedule: {type: 'FR', value: 3},
    reportRecipients: ['supervisor@example.com', 'grandma@example.com'],
    librarySkillIds: [
      'naming-farm-animals',
      'listening-clothes',
      'matching-animals',
      'naming-fruit',
      'listening-one-step-directions',
    ],
    reinforcers: ['Bubbles', 'Praise', 'High five', 'Sticker'],
  },
  {
    firstName: 'Theo',
    ageYears: 6,
    instructorName: 'Sam',
    schedule: {type: 'FR', value: 4},
    reportRecipients: ['supervisor@example.com'],
    librarySkillIds: [
      'naming-actions',
      'naming-feelings',
      'listening-function-everyday',
      'numbers-name-1-10',
      'letters-find-uppercase-a-m',
    ],
    reinforcers: ['Token', 'Praise', 'Toy train'],
  },
];

export const ABC_EPISODES = [
  ['Hard task', 'Leaving the table', 'Guided back'],
  ['Hard task', 'Crying', 'Short break'],
  ['Toy put away', 'Crying', 'Waited quietly'],
  ['Toy put away', 'Throwing', 'Redirected'],
  ['Waiting', 'Leaving the table', 'Redirected'],
].map(([antecedent, behavior, consequence]) => ({
  antecedent,
  behavior,
  consequence,
}));

export const SESSION_NOTES = [
  'Good focus after snack.',
  'Tired today, so we took more breaks.',
  'Faded the pointing prompt on two cards.',
];
