const {parseCards} = require('../../skillTables');

module.exports = [
  {
    id: 'conversation-yes-no-objects',
    name: 'Answers yes or no about an object',
    level: 1,
    description:
      'Gather a ball, a cup, a shoe, a book and a spoon. Hold up one item and ask. Mix yes and no cards from the start, so that your child has to listen. “Yes” or “no” alone is a full answer, and so is a nod or a head shake.',
    cards: parseCards(`
  ball-yes | Is this a ball? (Hold up a ball.) | Yes, a ball
  ball-no | Is this a ball? (Hold up a shoe.) | No, not a ball
  cup-yes | Is this a cup? (Hold up a cup.) | Yes, a cup
  cup-no | Is this a cup? (Hold up a book.) | No, not a cup
  shoe-yes | Is this a shoe? (Hold up a shoe.) | Yes, a shoe
  shoe-no | Is this a shoe? (Hold up a spoon.) | No, not a shoe
  book-yes | Is this a book? (Hold up a book.) | Yes, a book
  book-no | Is this a book? (Hold up a ball.) | No, not a book
  spoon-yes | Is this a spoon? (Hold up a spoon.) | Yes, a spoon
  spoon-no | Is this a spoon? (Hold up a cup.) | No, not a spoon
`),
  },
  {
    id: 'conversation-yes-no-facts',
    name: 'Answers yes or no about facts',
    level: 2,
    description:
      'Keep your face and voice the same for yes and no questions. “Yes” or “no” alone is a full answer, and so is a nod or a head shake. Enjoy the silly ones together afterward.',
    cards: parseCards(`
  dogs-bark | Do dogs bark? | Yes, dogs bark
  cows-meow | Do cows say “meow”? | No, cows say “moo”
  fish-swim | Can fish swim? | Yes, fish swim
  pigs-fly | Can pigs fly? | No, pigs can't fly
  eat-shoes | Do we eat shoes? | No, we wear shoes
  eat-apples | Do we eat apples? | Yes, we eat apples
  ice-hot | Is ice hot? | No, ice is cold
  water-wet | Is water wet? | Yes, water is wet
  car-wheels | Does a car have wheels? | Yes, a car has wheels
  snake-legs | Does a snake have legs? | No, a snake has no legs
  ball-round | Is a basketball round? | Yes, it is round
  socks-ears | Do socks go on your ears? | No, socks go on feet
  banana-fruit | Is a banana a fruit? | Yes, it is a fruit
  chair-animal | Is a chair an animal? | No, it is furniture
`),
  },
  {
    id: 'conversation-either-or',
    name: 'Answers “which” questions',
    level: 2,
    description:
      'Give both choices the same stress. The right answer is sometimes first and sometimes last, so repeating the last word will not work. Hold out one hand for each choice if your child points.',
    cards: parseCards(`
  eat | Which do you eat, a cookie or a sock? | A cookie
  fly | Which can fly, a dog or a bird? | A bird
  wear | Which do you wear, a hat or a spoon? | A hat
  drink | Which do you drink, bread or milk? | Milk
  cold | Which is cold, snow or fire? | Snow
  bigger | Which is bigger, an ant or an elephant? | An elephant
  soft | Which is soft, a pillow or a rock? | A pillow
  wheels | Which has wheels, a horse or a bike? | A bike
  faster | Which is faster, a train or a snail? | A train
  loud | Which is louder, a whisper or a siren? | A siren
  heavy | Which is heavier, a car or a feather? | A car
  alive | Which is alive, a table or a cat? | A cat
`),
  },
  {
    id: 'conversation-lists',
    name: 'Lists things in a group',
    level: 2,
    description:
      'Hold up three fingers and fold one down for each answer. Any three different members are correct; the card gives examples. Change your prompts each time so that your child does not learn one fixed list.',
    cards: parseCards(`
  animals | Name three animals. | Animals, such as dog, cat, cow
  foods | Name three foods. | Foods, such as pizza, rice, eggs
  colors | Name three colors. | Colors, such as red, blue, green
  toys | Name three toys. | Toys, such as ball, doll, blocks
  clothes | Name three things you wear. | Clothes, such as shirt, pants, socks
  drinks | Name three drinks. | Drinks, such as water, milk, juice
  body | Name three parts of your body. | Body parts, such as nose, hand, foot
  fruits | Name three fruits. | Fruits, such as apple, banana, pear
  shapes | Name three shapes. | Shapes, such as circle, square, star
  vehicles | Name three things you can ride in. | Vehicles, such as car, bus, train
  kitchen | Name three things in a kitchen. | Kitchen things, such as stove, sink, pan
  bathroom | Name three things in a bathroom. | Bathroom things, such as toilet, soap, towel
  playground | Name three things at a playground. | Equipment, such as slide, swing, seesaw
  ocean | Name three animals that live in the ocean. | Sea animals, such as whale, shark, crab
`),
  },
  {
    id: 'conversation-riddles',
    name: 'Guesses from clues',
    level: 3,
    description:
      'Read all the clues before your child answers. If a guess fits only one clue, repeat the clue that it misses. Any answer that fits every clue is correct.',
    cards: parseCards(`
  banana | It is a long yellow fruit that you peel. What is it? | A banana
  elephant | It is a big gray animal with a trunk. What is it? | An elephant
  rabbit | It has long ears and a fluffy tail, and it hops. What is it? | A rabbit
  giraffe | It has spots and a very long neck. What is it? | A giraffe
  ice-cream | It is cold and sweet, and it comes in a cone. What is it? | Ice cream
  bike | It has two wheels and pedals. What is it? | A bike
  book | It has a cover and pages. What is it? | A book
  carrot | It is a crunchy orange vegetable. What is it? | A carrot
  zebra | It looks like a horse with black and white stripes. What is it? | A zebra
  train | It has many cars and runs on tracks. What is it? | A train
  rainbow | It has many colors and shows up in the sky after rain. What is it? | A rainbow
  mirror | It hangs on the wall, and you see yourself in it. What is it? | A mirror
  balloon | You blow it up and tie it, and it can pop. What is it? | A balloon
  spider | It has eight legs and spins a web. What is it? | A spider
`),
  },
  {
    id: 'conversation-describing',
    name: 'Describes things',
    level: 3,
    description:
      'Count any two true facts. Prompt with smaller questions: What kind of thing is it? What does it look like? What do you do with it? Then ask for the whole description again.',
    cards: parseCards(`
  dog | Tell me two things about a dog. | Dog facts: it barks, it has a tail
  apple | Tell me two things about an apple. | Apple facts: it is a fruit, it is round
  car | Tell me two things about a car. | Car facts: it has wheels, you drive it
  bed | Tell me two things about a bed. | Bed facts: it is soft, you sleep in it
  fish | Tell me two things about a fish. | Fish facts: it swims, it has fins
  pizza | Tell me two things about pizza. | Pizza facts: you eat it, it has cheese
  tree | Tell me two things about a tree. | Tree facts: it is tall, it has leaves
  snow | Tell me two things about snow. | Snow facts: it is cold, it is white
  airplane | Tell me two things about an airplane. | Airplane facts: it flies, it has wings
  sun | Tell me two things about the sun. | Sun facts: it is hot, it is bright
`),
  },
  {
    id: 'conversation-predictions',
    name: 'Tells what will happen',
    level: 3,
    description:
      'Try the safe ones for real and talk about what happened. Later, ask without the demonstration. Any likely result is correct.',
    cards: parseCards(`
  balloon | What happens if you poke a balloon with a pin? | It pops
  egg | What happens if you drop an egg? | It breaks
  cup | What happens if you tip over a cup of water? | It spills
  ice | What happens if you leave ice in the sun? | It melts
  rain | What happens if you stand in the rain? | I get wet
  tower | What happens if you push a block tower? | It falls down
  light | What happens if you turn off the light at night? | It gets dark
  freezer | What happens if you put water in the freezer? | It turns to ice
  seed | What happens if you plant a seed and water it? | It grows
  battery | What happens when a toy's battery runs out? | It stops working
`),
  },
  {
    id: 'conversation-absurdities',
    name: 'Fixes silly sentences',
    level: 3,
    description:
      'Tell your child that you are going to say something silly, and ask for help fixing it. Prompt by offering two choices. Any correction that makes the sentence sensible counts.',
    cards: parseCards(`
  shoes | I wear my shoes on my hands. Can you fix that? | Shoes go on your feet
  soup | I eat soup with a pencil. Can you fix that? | You eat soup with a spoon
  cat | My cat says “quack.” Can you fix that? | A cat says “meow”
  sleep | I sleep in the fridge. Can you fix that? | You sleep in a bed
  fish | Fish live in trees. Can you fix that? | Fish live in water
  teeth | I brush my teeth with a broom. Can you fix that? | You use a toothbrush
  ears | I see with my ears. Can you fix that? | You see with your eyes
  snow | Snow is very hot. Can you fix that? | Snow is cold
  breakfast | I eat breakfast at bedtime. Can you fix that? | You eat breakfast in the morning
  wheels | My bike has square wheels. Can you fix that? | Wheels are round
`),
  },
];
