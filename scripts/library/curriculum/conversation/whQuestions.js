const {parseCards} = require('../../skillTables');

module.exports = [
  {
    id: 'conversation-sound-sources',
    name: 'Names what makes a sound',
    level: 1,
    description:
      'Teach this once your child can make the sounds. Make the sound with feeling, and prompt by showing a toy or a picture. Fade the prompt until the question alone is enough.',
    cards: parseCards(`
  cow | What animal says “moo”? | A cow
  dog | What animal says “woof”? | A dog
  cat | What animal says “meow”? | A cat
  duck | What animal says “quack”? | A duck
  pig | What animal says “oink”? | A pig
  sheep | What animal says “baa”? | A sheep
  horse | What animal says “neigh”? | A horse
  frog | What animal says “ribbit”? | A frog
  train | What goes “choo-choo”? | A train
  car | What goes “vroom, beep beep”? | A car
  clock | What goes “tick-tock”? | A clock
  doorbell | What goes “ding-dong”? | A doorbell
`),
  },
  {
    id: 'conversation-what',
    name: 'Answers “what” questions',
    level: 2,
    description:
      'Ask once and wait 5 seconds. Prompt with the object, a picture or the first sound of the answer. One word is enough, and any true answer counts.',
    cards: parseCards(`
  feet | What do you wear on your feet? | Shoes or socks
  head | What do you wear on your head? | A hat
  teeth | What do you brush your teeth with? | A toothbrush
  cereal | What do you pour on cereal? | Milk
  rain | What do you hold to stay dry in the rain? | An umbrella
  cake | What do you blow out on a birthday cake? | Candles
  chickens | What do chickens lay? | Eggs
  bees | What do bees make? | Honey
  spiders | What do spiders spin? | Webs
  day | What shines in the sky in the daytime? | The sun
  cut | What do you put on a small cut? | A bandage
  paint | What do you paint with? | A paintbrush
  nail | What do you hit a nail with? | A hammer
  melt | What does ice turn into when it melts? | Water
`),
  },
  {
    id: 'conversation-where-home',
    name: 'Answers “where” questions about home',
    level: 2,
    description:
      'Walk to the place together and answer there the first few times. Then ask from another room. Use the answer that is true in your home.',
    cards: parseCards(`
  sleep | Where do you sleep? | In bed
  bath | Where do you take a bath? | In the bathtub
  hands | Where do you wash your hands? | At the sink
  milk | Where do we keep the milk? | In the fridge
  trash | Where does trash go? | In the trash can
  cook | Where do we cook? | In the kitchen
  dinner | Where do we eat dinner? | At the table
  clothes | Where do we keep clean clothes? | In the closet or dresser
  ice-cream | Where do we keep ice cream? | In the freezer
  books | Where do books go? | On the shelf
  laundry | Where do dirty clothes go? | In the hamper
  toilet | Where is the toilet? | In the bathroom
`),
  },
  {
    id: 'conversation-where-world',
    name: 'Answers “where” questions about the world',
    level: 2,
    description:
      'Start with places that your child has visited or seen in books. A photo of the place makes a good prompt. Any place that fits is correct.',
    cards: parseCards(`
  fish | Where do fish live? | In the water
  cows | Where do cows live? | On a farm
  eggs | Where do birds lay their eggs? | In a nest
  clouds | Where do you see clouds? | In the sky
  slide | Where do you go to swing and slide? | The playground
  food | Where do we buy food? | The grocery store
  swim | Where do you go to swim? | The pool
  teacher | Where does a teacher work? | At school
  books | Where do you borrow books? | The library
  sandcastle | Where do you build a sandcastle? | At the beach
  apples | Where do apples grow? | On trees
  airplane | Where do you get on an airplane? | At the airport
  giraffe | Where can you visit lions and giraffes? | At the zoo
  order | Where do you order food from a menu? | At a restaurant
`),
  },
  {
    id: 'conversation-who',
    name: 'Answers “who” questions',
    level: 2,
    description:
      'Explain that “who” asks about a person. Prompt with a picture or a dress-up prop. The name of a real person who does the job is also correct.',
    cards: parseCards(`
  doctor | Who gives you a checkup? | A doctor
  teacher | Who helps you learn at school? | A teacher
  firefighter | Who puts out fires? | A firefighter
  dentist | Who checks your teeth? | A dentist
  mail | Who brings the mail? | A mail carrier
  pilot | Who flies an airplane? | A pilot
  farmer | Who grows food on a farm? | A farmer
  chef | Who cooks in a restaurant? | A chef or cook
  bus | Who drives the bus? | A bus driver
  vet | Who helps sick animals? | A vet
  barber | Who cuts hair? | A barber or hairdresser
  astronaut | Who travels to space? | An astronaut
  librarian | Who helps you find books at the library? | A librarian
  lifeguard | Who keeps swimmers safe at the pool? | A lifeguard
`),
  },
  {
    id: 'conversation-when',
    name: 'Answers “when” questions',
    level: 3,
    description:
      'Explain that “when” asks about a time. A picture schedule of the day helps. Accept a time of day, a season or a situation that makes sense.',
    cards: parseCards(`
  breakfast | When do you eat breakfast? | In the morning
  bed | When do you go to bed? | At night, or when I am tired
  stars | When can you see the stars? | At night
  umbrella | When do you use an umbrella? | When it rains
  coat | When do you wear a warm coat? | When it is cold
  drink | When do you need a drink? | When I am thirsty
  pajamas | When do you put on pajamas? | At bedtime
  candles | When do you blow out candles on a cake? | On my birthday
  hands | When do you wash your hands? | Before eating, or when they are dirty
  snowman | When can you build a snowman? | When it snows
  helmet | When do you wear a helmet? | When I ride a bike or scooter
  cars | When do cars stop at a traffic light? | When it is red
`),
  },
  {
    id: 'conversation-why',
    name: 'Answers “why” questions',
    level: 3,
    description:
      'Talk about the reason while it is happening, then ask later. Prompt by starting the answer with “Because” or “To.” Any sensible reason is correct.',
    cards: parseCards(`
  eat | Why do we eat? | Because we are hungry
  sleep | Why do we sleep? | Because we are tired
  bath | Why do we take baths? | To get clean
  coat | Why do we wear coats? | To stay warm
  teeth | Why do we brush our teeth? | To keep them clean and healthy
  light | Why do we turn on a light? | So we can see
  umbrella | Why do we use an umbrella? | To stay dry
  belt | Why do we wear seat belts? | To stay safe
  plants | Why do we water plants? | To help them grow
  fridge | Why do we put milk in the fridge? | To keep it cold and fresh
  shoes | Why do we wear shoes outside? | To protect our feet
  siren | Why does a fire truck have a siren? | To tell people to move out of the way
`),
  },
  {
    id: 'conversation-how',
    name: 'Explains how to do things',
    level: 3,
    description:
      'Do the activity together and say the steps aloud, then ask afterward. Photos of the steps are a good prompt. Count an answer with at least two steps in a sensible order.',
    cards: parseCards(`
  hands | How do you wash your hands? | Use soap, rub, rinse and dry
  cereal | How do you make a bowl of cereal? | Pour the cereal, then add milk
  banana | How do you eat a banana? | Peel it, then take a bite
  teeth | How do you brush your teeth? | Put on toothpaste, brush and spit
  bubbles | How do you blow bubbles? | Dip the wand, then blow
  slide | How do you use a slide? | Climb up, sit and slide down
  sandwich | How do you make a sandwich? | Get bread, add a filling and close it
  bed | How do you get ready for bed? | Put on pajamas and brush my teeth
  seed | How do you plant a seed? | Dig a hole, put the seed in and water it
  hide | How do you play hide-and-seek? | One person counts, then finds the others
`),
  },
  {
    id: 'conversation-mixed-questions',
    name: 'Tells question words apart',
    level: 3,
    description:
      'These questions share a topic, so your child has to listen to the question word. Stress that word at first, then ask in a normal voice and in random order. Any true answer of the right kind counts.',
    cards: parseCards(`
  lunch-what | What do you eat for lunch? | Names a food
  lunch-where | Where do you eat lunch? | Tells where they eat
  lunch-who | Who do you eat lunch with? | Tells who eats with them
  lunch-when | When do you eat lunch? | Tells when they eat
  play-what | What do you play with? | Names a toy
  play-where | Where do you play? | Tells where they play
  play-who | Who do you play with? | Tells who plays with them
  play-when | When do you play? | Tells when they play
  read-what | What do you like to read? | Names a book
  read-where | Where do you read? | Tells where they read
  read-who | Who reads with you? | Tells who reads with them
  read-when | When do you read? | Tells when they read
`),
  },
  {
    id: 'conversation-stories',
    name: 'Answers questions about a short story',
    level: 3,
    description:
      'Read the story slowly, then ask the question. If your child misses it, read just the sentence with the answer and ask again. Acting it out with toys can help.',
    cards: parseCards(`
  ball | Mia has a red ball. What color is her ball? | Red
  park | Leo went to the park. Where did Leo go? | To the park
  cake | Grandma baked a cake. Who baked the cake? | Grandma
  cat | The cat hid under the bed. Where did the cat hide? | Under the bed
  apple | Omar was hungry. He ate an apple. What did Omar eat? | An apple
  dog | Ana has a dog. His name is Max. What is the dog's name? | Max
  bath | Kai ate dinner. Then he took a bath. What did Kai do first? | He ate dinner
  boots | It was raining, so Zoe put on boots. Why did Zoe put on boots? | Because it was raining
  fish | Sam has two fish and one bird. How many fish does Sam have? | Two
  balloon | Lily's balloon popped. She started to cry. How did Lily feel? | Sad
  zoo | On Saturday, Ben and his dad went to the zoo. When did they go? | On Saturday
  pool | Nia put on her swimsuit and got a towel. What is she going to do? | Go swimming
`),
  },
];
