module.exports = [
  {
    id: 'first-steps',
    name: 'First steps',
    description:
      'For a child who is new to lessons or not yet using words. Asking for favorite things, copying you, matching and simple directions.',
    skillIds: [
      'requesting-toys',
      'attending-name',
      'imitation-objects',
      'matching-animals',
      'listening-one-step-directions',
    ],
  },
  {
    id: 'first-words',
    name: 'First words',
    description:
      'For a child who is starting to use words, signs or a speech device. Asking for help, and finding and naming everyday things.',
    skillIds: [
      'requesting-help',
      'listening-clothes',
      'listening-own-body',
      'naming-farm-animals',
      'naming-fruit',
      'matching-colors',
    ],
  },
  {
    id: 'growing-language',
    name: 'Growing language',
    description:
      'For a child who knows many words and is ready to put them together. Short sentences, actions, feelings, longer directions and taking turns.',
    skillIds: [
      'requesting-i-want',
      'listening-two-step-directions',
      'listening-function-everyday',
      'naming-actions',
      'naming-feelings',
      'social-turns',
    ],
  },
];
