const {createTouchSkill} = require('./factories');

module.exports = [
  {
    id: 'listening-clothes',
    name: 'Find the clothes',
    level: 1,
    conceptIds: 'shirt pants socks shoe hat coat dress gloves scarf swimsuit',
  },
  {
    id: 'listening-farm-animals',
    name: 'Find the farm animals',
    level: 1,
    conceptIds: 'cow pig horse sheep duck chicken goat dog cat rabbit',
  },
  {
    id: 'listening-zoo-animals',
    name: 'Find the zoo animals',
    level: 1,
    conceptIds:
      'elephant lion monkey giraffe zebra tiger bear hippo kangaroo penguin',
  },
  {
    id: 'listening-fruit',
    name: 'Find the fruit',
    level: 1,
    conceptIds:
      'apple banana orange grapes strawberry watermelon pear pineapple cherries lemon',
  },
  {
    id: 'listening-food',
    name: 'Find the food',
    level: 1,
    conceptIds: 'pizza bread cheese egg cookie ice_cream fries milk juice cake',
  },
  {
    id: 'listening-toys',
    name: 'Find the toys',
    level: 1,
    conceptIds:
      'ball balloon teddy_bear bubbles book puzzle kite slide robot drum',
  },
  {
    id: 'listening-home',
    name: 'Find things at home',
    level: 1,
    conceptIds: 'bed chair door window tv phone clock key cup spoon',
  },
  {
    id: 'listening-vehicles',
    name: 'Find things that go',
    level: 1,
    conceptIds:
      'car bus train airplane boat bike truck helicopter tractor rocket',
  },
  {
    id: 'listening-body-parts',
    name: 'Find the body parts',
    level: 1,
    conceptIds: 'eye nose mouth ear hand foot',
  },
  {
    id: 'listening-bathroom',
    name: 'Find the bathroom things',
    level: 1,
    conceptIds:
      'toilet bathtub toothbrush soap toilet_paper comb mirror bandage',
  },
  {
    id: 'listening-outside',
    name: 'Find things outside',
    level: 1,
    conceptIds: 'tree flower sun moon cloud rock house fire bird rainbow',
  },
  {
    id: 'listening-people',
    name: 'Find the people',
    level: 1,
    conceptIds: 'baby boy girl grandma grandpa',
  },
  {
    id: 'listening-bugs',
    name: 'Find the little creatures',
    level: 2,
    conceptIds:
      'butterfly bee ant spider ladybug snail caterpillar frog turtle grasshopper',
  },
  {
    id: 'listening-sea-animals',
    name: 'Find the sea animals',
    level: 2,
    conceptIds: 'whale shark dolphin octopus crab seal jellyfish lobster',
  },
  {
    id: 'listening-forest-animals',
    name: 'Find the forest animals',
    level: 2,
    conceptIds: 'owl deer fox raccoon bat chipmunk skunk beaver hedgehog snake',
  },
  {
    id: 'listening-more-zoo-animals',
    name: 'Find more zoo animals',
    level: 2,
    conceptIds:
      'gorilla panda camel crocodile rhino koala leopard llama sloth wolf',
  },
  {
    id: 'listening-vegetables',
    name: 'Find the vegetables',
    level: 2,
    conceptIds:
      'carrot corn broccoli tomato potato peas cucumber lettuce pepper onion mushroom',
  },
  {
    id: 'listening-meals',
    name: 'Find the meals',
    level: 2,
    conceptIds:
      'hamburger hot_dog spaghetti rice soup salad taco pancakes waffle bacon',
  },
  {
    id: 'listening-treats',
    name: 'Find the treats',
    level: 2,
    conceptIds: 'cupcake donut lollipop popcorn pretzel pie peanut',
  },
  {
    id: 'listening-accessories',
    name: 'Find things we wear and carry',
    level: 2,
    conceptIds:
      'glasses watch umbrella backpack purse ring bow crown suitcase boot helmet',
  },
  {
    id: 'listening-kitchen',
    name: 'Find the kitchen things',
    level: 2,
    conceptIds: 'bowl plate bottle teapot jar can chopsticks sponge salt',
  },
  {
    id: 'listening-around-the-house',
    name: 'Find things around the house',
    level: 2,
    conceptIds:
      'couch broom trash_can bucket box candle flashlight plant lock mailbox',
  },
  {
    id: 'listening-electronics',
    name: 'Find the electronics',
    level: 2,
    conceptIds:
      'laptop camera headphones telephone radio battery plug printer light_bulb',
  },
  {
    id: 'listening-school',
    name: 'Find the school supplies',
    level: 2,
    conceptIds:
      'pencil crayon scissors pen paintbrush ruler notebook folder paper_clip computer',
  },
  {
    id: 'listening-more-vehicles',
    name: 'Find more things that go',
    level: 2,
    conceptIds:
      'fire_truck police_car ambulance motorcycle scooter taxi pickup_truck race_car sailboat canoe',
  },
  {
    id: 'listening-sports',
    name: 'Find the sports gear',
    level: 2,
    conceptIds:
      'basketball baseball football volleyball tennis_racket hockey_stick ice_skate skateboard sled trophy',
  },
  {
    id: 'listening-instruments',
    name: 'Find the instruments',
    level: 2,
    conceptIds:
      'guitar piano bell trumpet violin microphone maracas flute harp accordion',
  },
  {
    id: 'listening-tools',
    name: 'Find the tools',
    level: 2,
    conceptIds: 'hammer saw screwdriver wrench shovel ladder toolbox axe',
  },
  {
    id: 'listening-weather',
    name: 'Find the weather',
    level: 2,
    conceptIds: 'rain snow lightning wind tornado',
  },
  {
    id: 'listening-places',
    name: 'Find the places',
    level: 2,
    conceptIds: 'school store hospital beach castle tent bridge road mountain',
  },
  {
    id: 'listening-community-helpers',
    name: 'Find the community helpers',
    level: 2,
    conceptIds:
      'doctor teacher firefighter police_officer farmer chef builder pilot',
  },
  {
    id: 'listening-birds',
    name: 'Find the birds',
    level: 3,
    conceptIds: 'parrot flamingo peacock eagle swan turkey rooster blackbird',
  },
  {
    id: 'listening-more-fruit',
    name: 'Find more fruit',
    level: 3,
    conceptIds: 'peach blueberries kiwi coconut lime melon avocado',
  },
  {
    id: 'listening-nature',
    name: 'Find things in nature',
    level: 3,
    conceptIds:
      'nest feather shell spider_web log wave volcano cactus palm_tree sunflower',
  },
  {
    id: 'listening-health',
    name: 'Find things at the doctor’s office',
    level: 3,
    conceptIds: 'thermometer stethoscope wheelchair pill crutch x_ray lab_coat',
  },
  {
    id: 'listening-science',
    name: 'Find the science tools',
    level: 3,
    conceptIds:
      'magnet magnifying_glass microscope telescope goggles test_tube compass scale map',
  },
  {
    id: 'listening-jobs',
    name: 'Find more jobs',
    level: 3,
    conceptIds: 'astronaut artist singer mechanic scientist judge detective',
  },
  {
    id: 'listening-story-characters',
    name: 'Find the story characters',
    level: 3,
    conceptIds: 'princess superhero fairy mermaid wizard ninja dragon ghost',
  },
].map(createTouchSkill);
