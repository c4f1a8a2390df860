module.exports = [
  {
    id: 'first-steps',
    name: 'First steps',
    description:
      'For a child who is new to table work or not yet using words. Matching, touching pictures and following simple directions.',
    skillIds: [
      'matching-animals',
      'matching-food',
      'listening-one-step-directions',
      'listening-clothes',
    ],
  },
  {
    id: 'first-words',
    name: 'First words',
    description:
      'For a child who is starting to use words, signs or a speech device. Naming and finding everyday things.',
    skillIds: [
      'naming-farm-animals',
      'naming-fruit',
      'naming-clothes',
      'listening-farm-animals',
    ],
  },
  {
    id: 'growing-language',
    name: 'Growing language',
    description: 'For a child who knows many words and is ready for more.',
    skillIds: [
      'naming-zoo-animals',
      'naming-pets',
      'listening-clothes',
      'listening-one-step-directions',
    ],
  },
];
