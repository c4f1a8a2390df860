const {createActionSkill, createFeelingSkill} = require('./factories');

module.exports = [
  ...[
    {
      id: 'listening-actions',
      name: 'Find the action',
      level: 1,
      conceptIds:
        'running sleeping swimming clapping crying sitting writing climbing',
    },
    {
      id: 'listening-more-actions',
      name: 'Find more actions',
      level: 2,
      conceptIds:
        'walking dancing waving riding_a_bike taking_a_bath hugging yawning sneezing kneeling',
    },
    {
      id: 'listening-sports-actions',
      name: 'Find the sport',
      level: 3,
      conceptIds:
        'riding_a_horse skiing surfing rowing golfing lifting_weights juggling doing_a_cartwheel bouncing_a_ball',
    },
  ].map(createActionSkill),
  ...[
    {
      id: 'listening-feelings',
      name: 'Find the feeling',
      level: 2,
      conceptIds: 'happy sad angry surprised cold',
    },
    {
      id: 'listening-more-feelings',
      name: 'Find more feelings',
      level: 3,
      conceptIds: 'scared silly hurt hot calm',
    },
  ].map(createFeelingSkill),
];
