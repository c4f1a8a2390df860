const {createTouchSkill} = require('./factories');

module.exports = [
  {
    id: 'listening-more-clothes',
    name: 'Find more clothes',
    level: 2,
    conceptIds: 'shorts underwear cap flip_flop tie vest sunglasses high_heel',
  },
  {
    id: 'listening-more-toys',
    name: 'Find more toys',
    level: 2,
    conceptIds:
      'yo_yo dice video_game doll magic_wand roller_skate boomerang present',
  },
  {
    id: 'listening-breakfast',
    name: 'Find the breakfast things',
    level: 2,
    conceptIds: 'bagel fried_egg butter honey croissant coffee',
  },
  {
    id: 'listening-celebrations',
    name: 'Find holiday and story things',
    level: 2,
    conceptIds:
      'heart pumpkin christmas_tree fireworks snowman treasure_chest spaceship dinosaur',
  },
  {
    id: 'listening-more-meals',
    name: 'Find more things to eat',
    level: 3,
    conceptIds:
      'sandwich burrito noodles chicken_leg steak sushi dumpling beans eggplant garlic',
  },
  {
    id: 'listening-workshop',
    name: 'Find the building and sewing things',
    level: 3,
    conceptIds: 'bricks chain hook bolt gear needle safety_pin',
  },
  {
    id: 'listening-office',
    name: 'Find the office things',
    level: 3,
    conceptIds:
      'calendar pushpin clipboard briefcase envelope newspaper keyboard computer_mouse stopwatch hourglass',
  },
  {
    id: 'listening-travel',
    name: 'Find things for getting around',
    level: 3,
    conceptIds:
      'traffic_light gas_pump subway cable_car crane parachute anchor life_ring ticket ship',
  },
  {
    id: 'listening-outings',
    name: 'Find places to visit',
    level: 3,
    conceptIds:
      'circus ferris_wheel roller_coaster fountain stadium factory island desert church',
  },
  {
    id: 'listening-sky',
    name: 'Find things in the sky',
    level: 3,
    conceptIds: 'star planet satellite snowflake sunrise',
  },
].map(createTouchSkill);
