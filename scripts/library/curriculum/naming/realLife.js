const {createInstructionFactory} = require('../../conceptSkills');

const createRealLifeSkill = createInstructionFactory({
  domain: 'Naming',
  method:
    'These cards use real things in place of pictures. Do what the card says and ask once. If your child needs help, say the answer and let them copy you. A spoken word, a close try, a sign or a speech device all count.',
});

module.exports = [
  {
    id: 'naming-real-objects',
    name: 'Real objects',
    level: 1,
    note: 'Use a different cup, shoe or ball from day to day.',
    table: `
      ball | What is this? (Hold up a ball.) | Ball
      cup | What is this? (Hold up a cup.) | Cup
      shoe | What is this? (Hold up a shoe.) | Shoe
      book | What is this? (Hold up a book.) | Book
      spoon | What is this? (Hold up a spoon.) | Spoon
      car | What is this? (Hold up a toy car.) | Car
      sock | What is this? (Hold up a sock.) | Sock
      keys | What are these? (Hold up your keys.) | Keys
      hat | What is this? (Hold up a hat.) | Hat
      block | What is this? (Hold up a block.) | Block`,
  },
  {
    id: 'naming-real-body',
    name: 'Body parts on you',
    level: 1,
    note: 'Point on yourself first, then on a doll.',
    table: `
      nose | What is this? (Point to your nose.) | Nose
      head | What is this? (Pat your head.) | Head
      eye | What is this? (Point to your eye.) | Eye
      mouth | What is this? (Point to your mouth.) | Mouth
      ear | What is this? (Point to your ear.) | Ear
      hair | What is this? (Hold a bit of your hair.) | Hair
      tummy | What is this? (Pat your tummy.) | Tummy
      hand | What is this? (Hold up your hand.) | Hand
      foot | What is this? (Point to your foot.) | Foot
      knee | What is this? (Point to your knee.) | Knee`,
  },
  {
    id: 'naming-real-room',
    name: 'Things in the room',
    level: 2,
    note: 'Walk around together and take turns pointing.',
    table: `
      door | What is that? (Point to a door.) | Door
      window | What is that? (Point to a window.) | Window
      table | What is that? (Point to a table.) | Table
      light | What is that? (Point to a light.) | Light
      floor | What is that? (Point to the floor.) | Floor
      wall | What is that? (Point to a wall.) | Wall
      shelf | What is that? (Point to a shelf.) | Shelf
      drawer | What is that? (Point to a drawer.) | Drawer
      switch | What is that? (Point to a light switch.) | Light switch
      ceiling | What is that? (Point to the ceiling.) | Ceiling`,
  },
  {
    id: 'naming-real-actions',
    name: 'What I am doing',
    level: 2,
    note: 'Keep the action going while you ask.',
    table: `
      eating | What am I doing? (Take a bite of food.) | Eating
      drinking | What am I doing? (Sip from a cup.) | Drinking
      jumping | What am I doing? (Jump up and down.) | Jumping
      clapping | What am I doing? (Clap your hands.) | Clapping
      reading | What am I doing? (Read a book.) | Reading
      drawing | What am I doing? (Draw a picture.) | Drawing
      cutting | What am I doing? (Cut paper.) | Cutting
      pouring | What am I doing? (Pour water into a cup.) | Pouring
      knocking | What am I doing? (Knock on a door.) | Knocking
      sweeping | What am I doing? (Sweep the floor.) | Sweeping
      stirring | What am I doing? (Stir with a spoon.) | Stirring
      folding | What am I doing? (Fold a towel.) | Folding`,
  },
  {
    id: 'naming-real-outdoors',
    name: 'Things on a walk',
    level: 2,
    note: 'Skip any that your neighborhood does not have.',
    table: `
      tree | What is that? (Point to a tree.) | Tree
      grass | What is that? (Point to the grass.) | Grass
      sky | What is that? (Point to the sky.) | Sky
      street | What is that? (Point to the street.) | Street
      stick | What is that? (Point to a stick.) | Stick
      puddle | What is that? (Point to a puddle.) | Puddle
      fence | What is that? (Point to a fence.) | Fence
      bench | What is that? (Point to a bench.) | Bench
      sidewalk | What is that? (Point to the sidewalk.) | Sidewalk
      shadow | What is that? (Point to your shadow.) | Shadow`,
  },
  {
    id: 'naming-real-sounds',
    name: 'Sounds',
    level: 3,
    note: 'Make each sound out of sight, and keep it soft if your child is sensitive to noise.',
    table: `
      clapping | What do you hear? (Clap your hands.) | Clapping
      knocking | What do you hear? (Knock on a table.) | Knocking
      water | What do you hear? (Run the faucet.) | Water
      music | What do you hear? (Play a song.) | Music
      phone | What do you hear? (Play a ringtone.) | A phone
      keys | What do you hear? (Jingle your keys.) | Keys
      coughing | What do you hear? (Cough.) | Coughing
      laughing | What do you hear? (Laugh.) | Laughing
      zipper | What do you hear? (Pull a zipper.) | A zipper
      paper | What do you hear? (Crumple paper.) | Paper`,
  },
  {
    id: 'naming-real-touch',
    name: 'Things by touch',
    level: 3,
    note: 'Let your child reach into a cloth bag without looking. Show the objects first if surprises are hard.',
    table: `
      ball | What do you feel? (Put a ball in the bag.) | A ball
      spoon | What do you feel? (Put a spoon in the bag.) | A spoon
      car | What do you feel? (Put a toy car in the bag.) | A car
      sock | What do you feel? (Put a sock in the bag.) | A sock
      cup | What do you feel? (Put a cup in the bag.) | A cup
      crayon | What do you feel? (Put a crayon in the bag.) | A crayon
      toothbrush | What do you feel? (Put a toothbrush in the bag.) | A toothbrush
      sponge | What do you feel? (Put a sponge in the bag.) | A sponge`,
  },
  {
    id: 'naming-real-textures',
    name: 'How things feel',
    level: 3,
    note: 'Any word that fits counts. Never make your child touch something they dislike.',
    table: `
      soft | How does it feel? (Offer a blanket.) | Soft
      hard | How does it feel? (Offer a wooden block.) | Hard
      wet | How does it feel? (Offer a wet cloth.) | Wet
      cold | How does it feel? (Offer an ice pack in a cloth.) | Cold
      warm | How does it feel? (Offer a towel from the dryer.) | Warm
      sticky | How does it feel? (Offer a piece of tape.) | Sticky
      rough | How does it feel? (Offer tree bark.) | Rough
      squishy | How does it feel? (Offer play dough.) | Squishy`,
  },
  {
    id: 'naming-real-more-body',
    name: 'More body parts on you',
    level: 3,
    note: 'Mix in a few that your child already knows.',
    table: `
      neck | What is this? (Point to your neck.) | Neck
      chin | What is this? (Point to your chin.) | Chin
      cheek | What is this? (Point to your cheek.) | Cheek
      shoulder | What is this? (Point to your shoulder.) | Shoulder
      elbow | What is this? (Point to your elbow.) | Elbow
      forehead | What is this? (Point to your forehead.) | Forehead
      eyebrow | What is this? (Point to your eyebrow.) | Eyebrow
      wrist | What is this? (Point to your wrist.) | Wrist
      ankle | What is this? (Point to your ankle.) | Ankle
      fingernail | What is this? (Point to a fingernail.) | Fingernail`,
  },
  {
    id: 'naming-real-past',
    name: 'What just happened',
    level: 3,
    note: 'Finish the action first, then ask. Say the past form back if your child uses another.',
    table: `
      jumped | What did I do? (Jump once.) | You jumped
      clapped | What did I do? (Clap once.) | You clapped
      opened | What did I do? (Open a door.) | You opened the door
      dropped | What did I do? (Drop a spoon.) | You dropped the spoon
      kicked | What did I do? (Kick a ball.) | You kicked the ball
      sat | What did I do? (Sit down.) | You sat down
      drank | What did I do? (Take a sip of water.) | You drank water
      threw | What did I do? (Throw a ball.) | You threw the ball
      drew | What did I do? (Draw a circle.) | You drew a circle
      ate | What did I do? (Eat a cracker.) | You ate a cracker`,
  },
].map(createRealLifeSkill);
