const {
  createIdenticalSkill,
  createSameKindSkill,
  createSimilarSkill,
} = require('./factories');

module.exports = [
  ...[
    {
      id: 'matching-animals',
      name: 'Match animals',
      level: 1,
      conceptIds: 'dog cat cow pig duck fish horse elephant frog butterfly',
    },
    {
      id: 'matching-food',
      name: 'Match food',
      level: 1,
      conceptIds:
        'apple banana cookie pizza carrot grapes cheese ice_cream juice bread',
    },
    {
      id: 'matching-toys',
      name: 'Match toys',
      level: 1,
      conceptIds:
        'ball balloon teddy_bear book drum kite robot puzzle bubbles crayon',
    },
    {
      id: 'matching-vehicles',
      name: 'Match things that go',
      level: 1,
      conceptIds:
        'car bus train airplane boat bike fire_truck tractor helicopter rocket',
    },
    {
      id: 'matching-clothes',
      name: 'Match clothes',
      level: 1,
      conceptIds:
        'shirt pants socks shoe hat coat dress gloves glasses umbrella',
    },
    {
      id: 'matching-home',
      name: 'Match things at home',
      level: 1,
      conceptIds: 'cup spoon bed chair door key clock toothbrush phone bathtub',
    },
    {
      id: 'matching-outside',
      name: 'Match things outside',
      level: 1,
      conceptIds: 'sun tree flower moon house rainbow leaf snowman cloud rock',
    },
  ].map(createIdenticalSkill),
  ...[
    {
      id: 'matching-similar-animals',
      name: 'Match animals that look alike',
      level: 2,
      conceptIds: 'horse donkey zebra deer goat llama camel giraffe',
    },
    {
      id: 'matching-similar-balls',
      name: 'Match balls that look alike',
      level: 2,
      conceptIds: 'ball basketball baseball volleyball football',
    },
    {
      id: 'matching-similar-fruit',
      name: 'Match fruit that looks alike',
      level: 2,
      conceptIds: 'apple peach orange tomato mango cherries strawberry lemon',
    },
    {
      id: 'matching-similar-vehicles',
      name: 'Match vehicles that look alike',
      level: 2,
      conceptIds: 'car taxi police_car van ambulance pickup_truck truck bus',
    },
    {
      id: 'matching-similar-bugs',
      name: 'Match bugs that look alike',
      level: 3,
      conceptIds: 'ant spider fly beetle mosquito grasshopper bee ladybug',
    },
    {
      id: 'matching-similar-faces',
      name: 'Match faces',
      level: 3,
      conceptIds: 'happy sad angry scared surprised worried calm silly',
      note: 'Point out the eyes and the mouth.',
    },
  ].map(createSimilarSkill),
  ...[
    {
      id: 'matching-kind-farm-animals',
      name: 'Same kind: farm animals',
      level: 2,
      conceptIds: 'cow pig horse sheep duck dog cat rabbit chicken',
    },
    {
      id: 'matching-kind-wild-animals',
      name: 'Same kind: wild animals',
      level: 2,
      conceptIds:
        'elephant lion monkey giraffe tiger kangaroo crocodile penguin owl snake',
    },
    {
      id: 'matching-kind-small-animals',
      name: 'Same kind: water animals and bugs',
      level: 2,
      conceptIds:
        'fish whale octopus crab turtle butterfly bee caterpillar snail ladybug',
    },
    {
      id: 'matching-kind-fruit',
      name: 'Same kind: fruit and vegetables',
      level: 2,
      conceptIds:
        'apple banana grapes strawberry watermelon pineapple carrot corn broccoli mushroom',
    },
    {
      id: 'matching-kind-food',
      name: 'Same kind: meals and treats',
      level: 2,
      conceptIds:
        'pizza bread cheese hamburger spaghetti cookie cake ice_cream donut popcorn',
    },
    {
      id: 'matching-kind-clothes',
      name: 'Same kind: clothes',
      level: 2,
      conceptIds: 'shirt pants socks shoe hat coat dress gloves scarf watch',
    },
    {
      id: 'matching-kind-vehicles',
      name: 'Same kind: things that go',
      level: 2,
      conceptIds:
        'car bus train airplane boat bike truck helicopter tractor rocket',
    },
    {
      id: 'matching-kind-home',
      name: 'Same kind: things at home',
      level: 2,
      conceptIds: 'bed chair door tv clock key cup spoon broom toilet',
    },
    {
      id: 'matching-kind-toys',
      name: 'Same kind: toys',
      level: 2,
      conceptIds:
        'ball balloon teddy_bear kite robot puzzle slide drum dice present',
    },
    {
      id: 'matching-kind-school',
      name: 'Same kind: school supplies',
      level: 2,
      conceptIds:
        'book pencil scissors backpack ruler paintbrush computer calendar paper_clip',
    },
    {
      id: 'matching-kind-outside',
      name: 'Same kind: things outside',
      level: 2,
      conceptIds: 'tree flower leaf sun moon house mountain snowman tent shell',
    },
    {
      id: 'matching-kind-tools',
      name: 'Same kind: tools and instruments',
      level: 3,
      conceptIds:
        'hammer saw screwdriver ladder shovel guitar piano trumpet bell microphone',
    },
    {
      id: 'matching-kind-jobs',
      name: 'Same kind: jobs',
      level: 3,
      conceptIds:
        'doctor teacher firefighter police_officer farmer chef astronaut artist',
    },
    {
      id: 'matching-kind-actions',
      name: 'Same kind: actions',
      level: 3,
      conceptIds:
        'running swimming sleeping dancing climbing writing riding_a_bike sitting clapping skiing',
    },
  ].map(createSameKindSkill),
];
