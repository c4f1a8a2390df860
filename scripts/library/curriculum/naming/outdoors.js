const {createObjectSkill} = require('./factories');

module.exports = [
  {
    id: 'naming-outside',
    name: 'Outside',
    level: 1,
    conceptIds: 'tree flower sun moon star cloud leaf rock water fire',
    note: 'Accept “drop” for the water.',
  },
  {
    id: 'naming-weather',
    name: 'Weather',
    level: 2,
    conceptIds: 'rain snow rainbow lightning wind snowman snowflake tornado',
    note: 'Accept “rainy,” “snowing,” “windy” and other forms of the word.',
  },
  {
    id: 'naming-nature',
    name: 'Nature',
    level: 2,
    conceptIds:
      'mountain nest feather shell spider_web log wave volcano footprints paw_prints',
  },
  {
    id: 'naming-places',
    name: 'Places',
    level: 2,
    conceptIds:
      'house school store hospital beach castle tent bridge road city',
    note: 'Accept “home,” “shop” and “street.”',
  },
  {
    id: 'naming-plants',
    name: 'Plants',
    level: 3,
    conceptIds: 'cactus palm_tree pine_tree rose sunflower tulip sprout clover',
  },
  {
    id: 'naming-sky',
    name: 'Sky and space',
    level: 3,
    conceptIds: 'earth planet satellite sunrise shooting_star',
    note: 'Accept “world” for Earth, “Saturn” for the planet and “sunset” for the sunrise.',
  },
  {
    id: 'naming-outings',
    name: 'Places to visit',
    level: 3,
    conceptIds:
      'circus ferris_wheel roller_coaster fountain stadium train_station bank church factory island desert river campsite hut statue_of_liberty',
    note: 'Accept “station” alone, and “camping” for the campsite.',
  },
].map(createObjectSkill);
