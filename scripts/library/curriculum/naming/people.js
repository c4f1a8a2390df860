const {
  createActionSkill,
  createFeelingSkill,
  createPersonSkill,
} = require('./factories');

module.exports = [
  ...[
    {
      id: 'naming-people',
      name: 'People',
      level: 1,
      conceptIds: 'baby boy girl man woman grandma grandpa',
      note: 'Accept “lady,” and the names your family uses for grandparents.',
    },
    {
      id: 'naming-community-helpers',
      name: 'Community helpers',
      level: 2,
      conceptIds:
        'doctor teacher firefighter police_officer farmer chef builder pilot',
      note: 'Accept “cook” and “construction worker.”',
    },
    {
      id: 'naming-story-characters',
      name: 'Story characters',
      level: 2,
      conceptIds: 'princess prince superhero fairy mermaid wizard ninja santa',
    },
    {
      id: 'naming-jobs',
      name: 'More jobs',
      level: 3,
      conceptIds:
        'astronaut artist singer mechanic scientist judge detective welder graduate',
    },
  ].map(createPersonSkill),
  ...[
    {
      id: 'naming-actions',
      name: 'Actions',
      level: 1,
      conceptIds:
        'running walking sleeping swimming dancing clapping waving crying sitting standing',
      note: 'Act each one out together afterward.',
    },
    {
      id: 'naming-more-actions',
      name: 'More actions',
      level: 2,
      conceptIds:
        'climbing writing riding_a_bike taking_a_bath throwing bouncing_a_ball hugging laughing yawning sneezing',
      note: 'The action word alone is enough at first.',
    },
    {
      id: 'naming-everyday-actions',
      name: 'Everyday actions',
      level: 3,
      conceptIds:
        'raising_a_hand holding_hands shaking_hands getting_a_haircut feeding_a_baby using_a_computer kneeling thinking winking shushing blowing_a_kiss shrugging',
    },
    {
      id: 'naming-sports-actions',
      name: 'Sports and pastimes',
      level: 3,
      conceptIds:
        'riding_a_horse skiing snowboarding surfing rowing golfing lifting_weights juggling doing_a_cartwheel',
    },
  ].map(createActionSkill),
  ...[
    {
      id: 'naming-feelings',
      name: 'Feelings',
      level: 2,
      conceptIds: 'happy sad angry scared surprised sick silly',
      note: 'Accept “mad” and “afraid.” Every feeling is okay to have.',
    },
    {
      id: 'naming-more-feelings',
      name: 'More feelings',
      level: 3,
      conceptIds: 'hurt hot cold excited calm loved',
      note: 'Accept any close word, such as “freezing” or “relaxed.”',
    },
  ].map(createFeelingSkill),
];
