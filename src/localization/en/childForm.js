export const childForm = {
  addTitle: 'Add child',
  editTitle: 'Edit {{name}}',
  profile: 'Profile',
  newChildHint:
    'Only the first name is needed. The rest can stay as it is, and you can change it later.',
  firstName: 'First name',
  firstNameRequired: 'Enter a first name.',
  birthYear: 'Birth year',
  birthYearInvalid: 'Enter a year from {{min}} to {{max}}.',
  photo: 'Photo',
  criteria: 'Mastery criteria',
  criteriaHint:
    'These decide when a card is learned. You can leave them as they are.',
  schedule: 'Reinforcement schedule',
  scheduleHint:
    'How often a reward is due. Cardlark reminds you during a session.',
  scheduleTypes: {
    CRF: 'Every time (CRF)',
    FR: 'Fixed ratio (FR)',
    VR: 'Variable ratio (VR)',
    FI: 'Fixed interval (FI)',
    VI: 'Variable interval (VI)',
  },
  scheduleResponses: 'Correct answers',
  scheduleSeconds: 'Seconds',
  scheduleExplanations: {
    CRF: 'CRF: a reward after every correct answer. Best for new skills.',
    FR_one: 'FR1: a reward after every correct answer.',
    FR_other: 'FR{{count}}: a reward after every {{count}} correct answers.',
    VR_one: 'VR1: a reward after every correct answer.',
    VR_other:
      'VR{{count}}: a reward after {{count}} correct answers on average.',
    FI: 'FI{{count}}: a reward for the first correct answer after {{count}} seconds.',
    VI: 'VI{{count}}: a reward for the first correct answer after {{count}} seconds on average.',
  },
  reports: 'Daily report',
  reportsHint: 'Who gets the report when you choose to email it.',
  delete: 'Delete child',
  deleteTitle: 'Delete {{name}}?',
  deleteMessage:
    'This erases {{name}}’s cards, pictures, sessions and reports from all your devices. It can’t be undone.',
  deleted: '{{name}} was deleted.',
};
