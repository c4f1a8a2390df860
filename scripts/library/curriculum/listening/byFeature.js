const {createQuestionSkill} = require('./factories');

module.exports = [
  {
    id: 'listening-feature-sounds',
    name: 'Find the animal by its sound',
    level: 1,
    table: `
      cow | Which one says moo?
      dog | Which one says woof?
      cat | Which one says meow?
      pig | Which one says oink?
      duck | Which one says quack?
      sheep | Which one says baa?
      horse | Which one says neigh?
      frog | Which one says ribbit?
      lion | Which one roars?
      bee | Which one buzzes?`,
  },
  {
    id: 'listening-feature-object-sounds',
    name: 'Find the thing by its sound',
    level: 2,
    table: `
      train | Which one goes choo-choo?
      car | Which one goes vroom?
      clock | Which one goes tick-tock?
      balloon | Which one goes pop?
      drum | Which one goes rat-a-tat-tat?
      water | Which one goes drip, drip?
      door | Which one creaks when it opens?`,
  },
  {
    id: 'listening-feature-animals',
    name: 'Find by feature: animals',
    level: 2,
    table: `
      elephant | Which one has a trunk?
      giraffe | Which one has a very long neck?
      zebra | Which one has stripes and four legs?
      turtle | Which one has a shell?
      bird | Which one has feathers?
      fish | Which one has fins?
      kangaroo | Which one has a pouch?
      octopus | Which one has eight arms?`,
  },
  {
    id: 'listening-feature-things',
    name: 'Find by feature: everyday things',
    level: 2,
    table: `
      bike | Which one has wheels?
      book | Which one has pages?
      shoe | Which one has laces?
      tree | Which one has branches?
      house | Which one has a roof?
      shirt | Which one has sleeves?
      flower | Which one has petals?
      bed | Which one has a pillow?
      phone | Which one has a screen?
      pencil | Which one has an eraser?`,
  },
  {
    id: 'listening-feature-food',
    name: 'Find by feature: food',
    level: 3,
    table: `
      banana | Which one is long and has a yellow peel?
      ice_cream | Which one is frozen and melts?
      lemon | Which one is very sour?
      egg | Which one has a shell and a yolk?
      carrot | Which one is long, orange and leafy on top?
      pizza | Which one has a crust, sauce and cheese?
      grapes | Which ones are small, purple and juicy?
      soup | Which one is hot and eaten with a spoon?
      hot_dog | Which one comes in a bun?
      pretzel | Which one is twisted and salty?`,
  },
  {
    id: 'listening-feature-more-animals',
    name: 'Find by feature: more animals',
    level: 3,
    table: `
      deer | Which one has antlers?
      crab | Which one has pinching claws?
      snake | Which one has no legs?
      hedgehog | Which one is prickly?
      spider | Which one spins a web?
      lion | Which one has a mane?
      owl | Which one has a beak?
      rabbit | Which one has long ears and hops?
      beaver | Which one has a wide, flat tail?
      skunk | Which one sprays a stinky smell?`,
  },
  {
    id: 'listening-feature-nature',
    name: 'Find by feature: nature',
    level: 3,
    table: `
      cactus | Which one is green and prickly?
      rainbow | Which one is a curve of many colors?
      snowman | Which one melts on a warm day?
      rock | Which one is a hard, gray lump?
      sun | Which one shines and makes the day warm?
      nest | Which one is made of twigs and holds eggs?
      volcano | Which one has lava?
      spider_web | Which one is sticky and catches flies?
      feather | Which one grows on a bird?`,
  },
  {
    id: 'listening-feature-riddles',
    name: 'Find by two clues',
    level: 3,
    table: `
      cow | Touch the animal that gives us milk.
      bee | Touch the animal that makes honey.
      shark | Touch the animal that lives in the ocean.
      airplane | Touch the vehicle that flies.
      sailboat | Touch the vehicle that floats on water.
      strawberry | Touch the fruit that is red.
      banana | Touch the fruit that is yellow.
      guitar | Touch the instrument that has strings.
      trumpet | Touch the instrument that you blow.
      gloves | Touch the clothes that keep your hands warm.`,
  },
].map(createQuestionSkill);
