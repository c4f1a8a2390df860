const {defineSkills, parseCards} = require('../skillTables');

module.exports = defineSkills(
  {domain: 'Play and social', presentation: 'instruction'},
  [
    {
      id: 'social-greetings',
      name: 'Greets and says goodbye',
      level: 1,
      description:
        'Practice at real arrivals and departures, and with puppets in between. A wave, a word, a sign or a speech device all count. Eye contact and hugs are never required.',
      cards: parseCards(`
  hi | Hi! (Wave.) | Returns the greeting
  bye | Bye-bye! (Wave and step away.) | Returns the goodbye
  high-five | High five! (Hold up your hand.) | Gives a high five or declines
  morning | Good morning! | Returns the morning greeting
  night | Good night! | Returns the good night
  puppet | Hello there! (Make a puppet pop up and wave.) | Greets the puppet
  arrival | (Walk into the room, smile and wait.) | Greets you first
  by-name | Look who is here! (Have a familiar person come in.) | Greets the person by name
`),
    },
    {
      id: 'social-toys',
      name: 'Plays with simple toys',
      level: 1,
      description:
        'Put out one toy at a time and show how it works, then let your child try. Join in with their own way of playing too; the aim is to add new ways, not to replace the ones they love.',
      cards: parseCards(`
  bubbles | Pop the bubbles! | Pops bubbles
  button | Make it go! (Offer a toy with a button.) | Presses the button
  knock-down | Knock it down! (Build a block tower.) | Knocks the tower down
  ramp | Send the car down the ramp. | Rolls the car down
  tower | Let's build a tower. | Stacks three blocks
  sorter | Put the shape in. (Offer a shape sorter.) | Fits a shape in the sorter
  puzzle | Where does this piece go? (Offer a peg puzzle.) | Fits a puzzle piece
  music | Let's make music. (Offer a drum or a xylophone.) | Plays the instrument
  scoop | Fill the cup. (Offer sand or water and a scoop.) | Scoops and pours
  pages | Turn the page. (Share a board book.) | Turns a page
  train | Hook the train together. | Joins two train cars
`),
    },
    {
      id: 'social-people-games',
      name: 'Joins in games with people',
      level: 1,
      description:
        'Play a few rounds, then pause at the best part and wait. Any sign of wanting to go on counts: a movement, a sound, a sign or a word. Stop when your child turns away or says no. Play chasing games only indoors or inside a fence.',
      cards: parseCards(`
  peekaboo | Where am I? (Hide your face behind a cloth.) | Pulls the cloth away
  chase | I'm going to get you! (Take a slow step and pause.) | Runs off or signals to go on
  row | Row, row, row your boat. (Hold hands and rock, then pause.) | Rocks to keep the game going
  pat-a-cake | Let's play pat-a-cake. (Hold up your hands.) | Pats your hands
  dance | Let's dance! (Play music.) | Moves to the music with you
  ring | Ring around the rosie... we all fall down! | Drops down with you
  blanket | Hold the blanket and shake it with me. | Shakes the blanket with you
  beach-ball | Keep it up! (Tap a beach ball toward your child.) | Taps the ball back
`),
    },
    {
      id: 'social-turns',
      name: 'Takes turns',
      level: 2,
      description:
        'Keep your own turns to a few seconds at first, so that your child learns the toy always comes back. Start with toys that they like but do not treasure. Move on to another child once it is easy with you.',
      cards: parseCards(`
  ball | Roll it back to me. (Roll a ball to your child.) | Rolls the ball back
  car | Send it back! (Push a car to your child.) | Pushes the car back
  your-turn | Your turn. (Hold out a drumstick.) | Takes a turn
  my-turn | My turn, please. (Hold out your hand.) | Hands over the toy
  tower | Let's take turns adding blocks. | Alternates for three turns
  wait | It's my turn now. You are next. (Play for 10 seconds.) | Waits for a turn
  ask | (Play with a fun toy near your child and wait.) | Asks for a turn
  whose | Whose turn is it? (Pause during a game.) | Tells whose turn it is
  offer | I haven't had a turn yet. | Offers you a turn
  three | Let's go around the circle. (Play with three people.) | Takes turns in order
`),
    },
    {
      id: 'social-pretend',
      name: 'Pretends with toys',
      level: 2,
      description:
        'Set out a doll or stuffed animal and a few props. Say the line and wait; show an action if your child needs an idea. Any pretend action that fits the story is correct.',
      cards: parseCards(`
  feed | The baby is hungry. | Feeds the doll
  drink | Teddy is thirsty. | Gives the bear a drink
  sleep | The baby is sleepy. | Puts the doll to bed
  phone | Ring, ring! The phone is for you. | Answers the toy phone
  cry | Oh no, the baby is crying. | Rocks or comforts the doll
  bath | The puppy is all muddy. | Washes the toy dog
  cook | Let's make soup. | Stirs the toy pot
  tea | May I have some tea? | Pours a pretend drink
  bandage | Teddy hurt his paw. | Cares for the bear
  gas | The car is out of gas. | Pretends to fill the tank
  fix | The truck is broken. | Pretends to fix the truck
  bus | The people are waiting for the bus. | Loads the figures and drives
`),
    },
    {
      id: 'social-acting',
      name: 'Pretends without props',
      level: 2,
      description:
        'Act it out together first, then let your child go first. Any movement or sound that suggests the idea counts. Take turns guessing what the other person is pretending.',
      cards: parseCards(`
  sleep | Pretend you are sleeping. | Acts asleep
  dog | Pretend you are a dog. | Acts like a dog
  frog | Pretend you are a frog. | Hops like a frog
  airplane | Pretend you are an airplane. | Flies with arms out
  dinosaur | Pretend you are a dinosaur. | Stomps or roars
  drive | Pretend you are driving a car. | Turns a pretend wheel
  ice-cream | Pretend you are eating ice cream. | Licks a pretend cone
  swim | Pretend you are swimming. | Makes swimming strokes
  robot | Pretend you are a robot. | Moves like a robot
  heavy | Pretend you are lifting something heavy. | Strains to lift
`),
    },
    {
      id: 'social-manners',
      name: 'Uses friendly words',
      level: 2,
      description:
        'Set up the moment, then wait before you model the words. Use them often yourself. Signs and speech devices count, and so does any wording with the same meaning.',
      cards: parseCards(`
  thanks | This is for you. (Hand over something nice.) | “Thank you”
  welcome | Thank you for helping me! | “You're welcome”
  no-thanks | Do you want this? (Offer something your child does not want.) | “No, thank you”
  yes-please | Would you like some? (Offer a favorite snack.) | “Yes, please”
  excuse | (Stand in the doorway when your child wants to pass.) | “Excuse me”
  how-are-you | How are you? | Tells how they are
  okay | Oops, I bumped you. I'm sorry. | “That's okay”
  birthday | Today is Teddy's birthday! | “Happy birthday”
  meet | Hi, I'm Teddy. (Speak for a stuffed animal.) | Says hi and gives their name
  cheer | I finished my puzzle! | “Good job” or a cheer
`),
    },
    {
      id: 'social-peers',
      name: 'Plays with other children',
      level: 2,
      description:
        'Invite one easygoing child or sibling, and choose an activity that both enjoy. Have enough materials for two. Prompt quietly from behind, keep it short, and allow time alone afterward.',
      cards: parseCards(`
  beside | You can both play here. (Set out two sets of blocks.) | Plays beside a peer for 2 minutes
  accept | (Have the other child offer a toy.) | Takes it or declines
  give | Give one to your friend. | Hands an item to a peer
  copy | Look what your friend is doing. You can try it too. | Copies a peer's play
  answer | (Have the other child ask, “Do you want to play?”) | Answers the peer
  request | Your friend has the piece you need. | Asks the peer for it
  build | Build one tower together. | Adds to a shared tower
  carry | Carry the basket together. | Works with a peer
  show | Show your friend what you made. | Shows a peer their work
  invite | Ask your friend to play. | Invites a peer
`),
    },
    {
      id: 'social-games',
      name: 'Plays games with rules',
      level: 3,
      description:
        'Teach each game with just the two of you before adding players. Keep rounds short, and show how you handle both winning and losing. It is fine to feel disappointed. Play running and hiding games indoors or inside a fence, and agree on safe hiding spots first.',
      cards: parseCards(`
  red-light | Green light! ... Red light! | Goes and stops on cue
  leader | Follow the leader! (Walk and change your movements.) | Follows the leader
  hide | I'll count to ten. You hide. | Hides until found
  seek | You count to ten. I'll hide. | Counts, then searches
  tag | Tag, you're it! | Chases and tags gently
  memory | Turn over two cards. Do they match? | Plays a turn of a memory game
  die | Roll the die and move your piece. | Moves the number rolled
  i-spy | I spy something blue. | Guesses blue things
  simon | Simon says touch your head. Now touch your toes. | Moves only when Simon says
  finish | I won this time. Good game! | Ends the game or asks to play again
`),
    },
    {
      id: 'social-role-play',
      name: 'Acts out a role',
      level: 3,
      description:
        "Gather a few props and play the other part yourself. Count two or more actions or lines that fit the role. Follow your child's ideas when they change the story.",
      cards: parseCards(`
  doctor | You be the doctor. My tummy hurts. | Plays the doctor
  store | You be the cashier. I want to buy these. | Plays the cashier
  restaurant | You be the server. I am ready to order. | Plays the server
  vet | You be the vet. My cat is sick. | Plays the vet
  firefighter | You be the firefighter. The block house is on fire! | Plays the firefighter
  teacher | You be the teacher. What should we do today? | Plays the teacher
  driver | You be the bus driver. I need to go to the park. | Plays the bus driver
  box | Here is a big box. What could it be? | Uses the box as something else
`),
    },
    {
      id: 'social-feelings',
      name: 'Tells how someone might feel',
      level: 3,
      description:
        'Read the situation and ask. People can feel different things, so accept any feeling that your child can connect to the story. Talk about how each of you would feel.',
      cards: parseCards(`
  present | Maya gets the toy she wished for. How might she feel? | Happy
  dropped | Eli drops his ice cream on the ground. How might he feel? | Sad
  thunder | Ava hears loud thunder in the dark. How might she feel? | Scared
  tower | Someone kicks over Noah's tower on purpose. How might he feel? | Angry
  late | Jin stayed up very late and keeps yawning. How might he feel? | Tired
  trip | Rosa is going to her favorite place tomorrow. How might she feel? | Excited
  party | Dev opens the door and everyone jumps out with balloons. How might he feel? | Surprised
  bike | Tess rides a bike by herself for the first time. How might she feel? | Proud
  zipper | Luis tries and tries, but his zipper is stuck. How might he feel? | Frustrated
  school | It is Amara's first day at a new school. How might she feel? | Nervous
  alone | Finn wants to play, but nobody is around. How might he feel? | Lonely
  waiting | Ivy has waited a long time with nothing to do. How might she feel? | Bored
`),
    },
    {
      id: 'social-problems',
      name: 'Solves problems with friends',
      level: 3,
      description:
        'Talk it through when everyone is calm, then act it out with toys. The card gives one good answer; any safe and kind idea counts. Point it out when the same thing happens in real life.',
      cards: parseCards(`
  toy | A friend has a toy you want. What can you do? | Ask for a turn
  join | Some kids are playing a game you like. What can you say? | “Can I play?”
  fall | Your friend falls down. What can you say? | “Are you okay?”
  bump | You bump into someone by accident. What can you say? | “Sorry” or “Excuse me”
  grab | Someone grabs your toy. What can you say? | “Please give it back”
  different | You and a friend want to play different games. What can you do? | Take turns choosing
  no | A friend does not want to play right now. What can you do? | Play something else, or ask someone else
  stop | Your friend says, “Stop, I don't like that.” What should you do? | Stop
  rules | You don't understand the game. What can you say? | “How do you play?”
  alone | You want to play by yourself. What can you say? | “I want to play alone now”
  tease | Someone keeps saying mean things to you. What can you do? | Walk away and tell a grown-up
  busy | You need a grown-up who is talking. What can you say? | “Excuse me”
`),
    },
    {
      id: 'social-coping',
      name: 'Uses ways to feel calm',
      level: 3,
      description:
        'Practice while your child is already calm, never as a demand during distress. Keep the strategies that your child likes and drop the rest. Rocking, flapping and other harmless ways of calming down are good answers too.',
      cards: parseCards(`
  breath | Pretend to smell a flower, then blow out a candle. | Takes a slow breath
  squeeze | Squeeze your hands tight, then let go. | Squeezes and relaxes
  count | Let's count slowly to five. | Counts slowly
  spot | Show me where you can go to feel calm. | Goes to a calm spot
  choose | Pick something that helps your body feel good. | Chooses a calming item or movement
  loud | It is too loud. What can you do? | Use headphones, or ask to leave
  hard | The work feels too hard. What can you say? | “Help” or “I need a break”
  change | The park is closed today. What could we do instead? | Suggests another plan
  angry | You feel very angry. What can you do? | Names a safe way to calm down
`),
    },
  ],
);
