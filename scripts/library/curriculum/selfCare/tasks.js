const {parseCards} = require('../../skillTables');

module.exports = [
  {
    id: 'self-care-eating',
    name: 'Eats and drinks independently',
    level: 1,
    description:
      "Practice at meals with foods that your child already likes, and never force a bite. Guide from behind at the wrist or elbow. Ask your child's doctor about any coughing, gagging or very limited eating.",
    cards: parseCards(`
  sit | It's time to eat. Come sit down. | Sits for the meal
  fingers | Pick up a piece and eat it. | Eats finger food
  straw | Take a sip from the straw. | Drinks from a straw
  cup | Take a drink from your cup. | Drinks from an open cup
  cup-down | Put your cup on the table. | Sets the cup down upright
  spoon | Scoop some with your spoon. | Eats with a spoon
  fork | Poke a piece with your fork. | Eats with a fork
  napkin | Wipe your mouth. | Uses a napkin
  plate | Take your plate to the sink. | Clears their plate
`),
  },
  {
    id: 'self-care-undressing',
    name: 'Takes off clothes',
    level: 1,
    description:
      'Taking clothes off is easier than putting them on, so start here. Use loose clothes at natural times, such as coming home or before a bath. Do most of it yourself at first, and let your child finish the last pull.',
    cards: parseCards(`
  hat | Take off your hat. | Takes off hat
  socks | Pull off your socks. | Pulls off socks
  shoes | Take off your shoes. | Takes off shoes
  mittens | Pull off your mittens. | Pulls off mittens
  unzip | Unzip your coat. | Unzips coat
  coat | Take off your coat. | Takes off coat
  pants | Take off your pants. | Takes off pants
  shirt | Take off your shirt. | Takes off shirt
  hamper | Put your clothes in the hamper. | Puts clothes in the hamper
`),
  },
  {
    id: 'self-care-grooming',
    name: 'Keeps clean and tidy',
    level: 2,
    description:
      'Use a mirror, and show each action on yourself first. Let your child control the brush or cloth as much as possible; many children find that easier than being touched.',
    cards: parseCards(`
  hands | Wipe your hands with the cloth. | Wipes hands
  face | Look in the mirror and wipe your face. | Wipes face clean
  nose | Wipe your nose with a tissue. | Wipes nose
  tissue | Throw the tissue away. | Throws the tissue away
  blow | Blow your nose into the tissue. | Blows nose
  cough | Show me how you cover a cough. | Coughs into elbow
  hair | Brush your hair. | Brushes hair
  lotion | Rub in the lotion. | Rubs in lotion
`),
  },
  {
    id: 'self-care-chores',
    name: 'Helps around the house',
    level: 2,
    description:
      'Give everything a clear home, and do the chore side by side at first. Start with a very small amount, such as three toys or two spoons. Thank your child and leave their work as it is.',
    cards: parseCards(`
  books | Put the books on the shelf. | Shelves books
  coat | Hang your coat on the hook. | Hangs up coat
  shoes | Put your shoes where they belong. | Puts shoes away
  spill | Wipe up the spill. | Wipes up a spill
  plant | Water the plant. | Waters a plant
  table | Put a plate at each seat. | Sets out plates
  socks | Put the socks in pairs. | Pairs socks
  spoons | Put the clean spoons and forks away. | Sorts silverware
  towel | Fold the towel in half. | Folds a towel
  bed | Make your bed. | Straightens the covers
  sweep | Sweep the crumbs into the dustpan. | Sweeps up crumbs
`),
  },
  {
    id: 'self-care-fasteners',
    name: 'Uses zippers, snaps and buttons',
    level: 3,
    description:
      'Practice with the clothing on a table first, then while your child wears it. Big buttons and a ring on the zipper pull make it easier. Choose a time when nobody is in a hurry.',
    cards: parseCards(`
  zip-up | Pull the zipper up. (Start it for your child.) | Pulls a zipper up
  unsnap | Open the snaps. | Opens snaps
  snap | Close the snaps. | Closes snaps
  unbutton | Undo the big button. | Undoes a large button
  button | Push the big button through the hole. | Fastens a large button
  small-buttons | Button your shirt. | Fastens small buttons
  start-zipper | Put the zipper together and zip it. | Starts and zips a zipper
  buckle | Buckle the belt. | Buckles a belt
  right-side | This shirt is inside out. Fix it. | Turns a shirt right side out
`),
  },
  {
    id: 'self-care-body-needs',
    name: 'Knows what the body needs',
    level: 3,
    description:
      'Name these feelings when you notice them in real life, since body signals can be hard to read. Any sensible answer counts, in words, signs or on a speech device.',
    cards: parseCards(`
  thirsty | What do you do when you are thirsty? | Get a drink
  hungry | What do you do when you are hungry? | Ask for food
  tired | What do you do when you are tired? | Rest or sleep
  cold | What do you do when you are cold? | Put on something warm
  hot | What do you do when you are too hot? | Take off a layer, or drink water
  sticky | What do you do when your hands are sticky? | Wash them
  nose | What do you do when your nose is runny? | Use a tissue
  pee | What do you do when you need to pee? | Go to the bathroom
  wet | What do you do when your clothes are wet? | Change into dry ones
  sick | What do you do when you feel sick? | Tell a grown-up
`),
  },
  {
    id: 'self-care-checkups',
    name: 'Practices for checkups and haircuts',
    level: 3,
    description:
      'Rehearse at home with toy tools, on a stuffed animal first. Say what will happen, start with a second or two, and agree on a stop signal that you always honor. Never hold your child still for practice.',
    cards: parseCards(`
  stop | Show me how you tell me to stop. | Uses the stop signal
  scale | Step on the scale. | Stands on the scale
  height | Stand against the wall so I can measure you. | Stands to be measured
  heart | May I listen to your heart? (Use a toy stethoscope.) | Takes part in a heart check
  ears | May I look at your ear? (Use a small flashlight.) | Takes part in an ear check
  mouth | Open wide and say “ah.” | Opens mouth for a look
  teeth | Lean back so I can count your teeth. | Takes part in a tooth count
  cape | Let's put on the haircut cape. (Use a towel.) | Wears the cape briefly
  nails | Put your hand here so I can look at your nails. | Offers a hand for nail care
`),
  },
];
