const {createObjectSkill} = require('./factories');

module.exports = [
  {
    id: 'naming-farm-animals',
    name: 'Farm animals',
    level: 1,
    conceptIds: 'cow pig horse sheep duck chicken goat rooster turkey donkey',
    note: 'Accept “hen” for the chicken. If your child calls the rooster a chicken, agree and give the word “rooster.”',
  },
  {
    id: 'naming-zoo-animals',
    name: 'Zoo animals',
    level: 1,
    conceptIds:
      'elephant lion monkey giraffe zebra tiger bear hippo kangaroo penguin',
  },
  {
    id: 'naming-pets',
    name: 'Pets and backyard animals',
    level: 1,
    conceptIds: 'dog cat fish bird rabbit turtle frog mouse snake chick',
    note: 'Accept “puppy,” “kitty” and “bunny.”',
  },
  {
    id: 'naming-bugs',
    name: 'Bugs and little creatures',
    level: 2,
    conceptIds:
      'butterfly bee ant spider ladybug snail caterpillar worm fly beetle grasshopper mosquito scorpion',
    note: 'Accept “cricket” for the grasshopper.',
  },
  {
    id: 'naming-sea-animals',
    name: 'Sea animals',
    level: 2,
    conceptIds:
      'whale shark dolphin octopus crab seal jellyfish lobster shrimp squid pufferfish coral',
  },
  {
    id: 'naming-forest-animals',
    name: 'Forest animals',
    level: 2,
    conceptIds:
      'owl deer fox wolf raccoon bat chipmunk skunk beaver hedgehog moose otter badger',
    note: 'Accept “squirrel” for the chipmunk at first.',
  },
  {
    id: 'naming-more-zoo-animals',
    name: 'More zoo animals',
    level: 2,
    conceptIds:
      'gorilla panda camel crocodile rhino koala polar_bear leopard lizard llama sloth',
    note: 'Accept “alligator” for the crocodile and “cheetah” for the leopard.',
  },
  {
    id: 'naming-birds',
    name: 'Kinds of birds',
    level: 3,
    conceptIds: 'parrot flamingo peacock eagle swan goose blackbird dove',
  },
  {
    id: 'naming-unusual-animals',
    name: 'Unusual animals',
    level: 3,
    conceptIds:
      'dinosaur dragon bull rat bison mammoth orangutan lemur red_panda',
    note: 'Accept “buffalo” for the bison, “mouse” for the rat, and any dinosaur’s own name.',
  },
].map(createObjectSkill);
