const {defineSkills, parseCards} = require('../skillTables');

module.exports = defineSkills(
  {domain: 'Attending', presentation: 'instruction'},
  [
    {
      id: 'attending-name',
      name: 'Responds to name',
      level: 1,
      description:
        "Say your child's name once, warmly, and wait 5 seconds. Turning, pausing, a sound or a gesture all count; eye contact is not required. Follow every response with something fun, so that the name predicts good things.",
      cards: parseCards(`
  in-front | (Sit in front of your child and say their name.) | Responds from in front
  beside | (Sit beside your child and say their name.) | Responds from the side
  behind | (Stand a step behind your child and say their name.) | Responds from behind
  across-room | (Say your child's name from across the room.) | Responds from across the room
  during-play | (Say your child's name while they play with a toy.) | Responds during play
  other-person | (Have another familiar person say your child's name.) | Responds to another person
  outdoors | (Say your child's name in a safe place outdoors.) | Responds outdoors
  next-room | (Call your child's name from the next room.) | Answers or comes to you
`),
    },
    {
      id: 'attending-tracking',
      name: 'Watches and finds things',
      level: 1,
      description:
        'Use things that your child already enjoys. Move slowly, and hand the item over as soon as your child follows or finds it. If they lose track, bring it closer and try a shorter movement.',
      cards: parseCards(`
  toy | Look! (Hold up a favorite toy.) | Looks at the toy
  sideways | Watch! (Move a toy slowly from side to side.) | Follows the toy sideways
  up-down | Watch! (Move a toy slowly up and down.) | Follows the toy up and down
  bubbles | Look, bubbles! (Blow a few bubbles.) | Watches the bubbles
  ball | There it goes! (Roll a ball across the floor.) | Watches the ball roll
  sound | Listen! (Shake a rattle off to one side.) | Turns toward the sound
  cloth | Where did it go? (Cover a toy with a cloth.) | Lifts the cloth
  hand | Which hand? (Let your child see you close one hand over a toy.) | Picks the hand with the toy
  cups | Find it! (Let your child see you put a toy under one of two cups.) | Lifts the cup with the toy
`),
    },
    {
      id: 'attending-ready',
      name: 'Gets ready to learn',
      level: 1,
      description:
        'Keep these short and cheerful, and start with a favorite activity. Your child may rock, fidget or hold a comfort item while taking part. Always honor a request for a break.',
      cards: parseCards(`
  join | Let's play over here. (Pat the spot next to you.) | Joins you
  table | Come to the table. (Put a favorite toy on it.) | Comes to the table
  take | Here you go. (Hold out a toy.) | Takes the toy
  trade | Let's trade. (Offer another toy that your child likes.) | Trades toys
  choose | Pick one. (Hold out two activities.) | Picks one activity
  ready | Ready? (Hold up the activity and pause.) | Signals ready in any way
  finished | All done. Put it in the bin. | Puts the activity in the bin
  return | Break is over. Let's play again. | Comes back after a break
`),
    },
    {
      id: 'attending-joint',
      name: 'Shares attention',
      level: 2,
      description:
        'Point to something worth seeing, then enjoy it together. Begin with things close enough to touch and move farther away. For the last cards, wait quietly and accept any way of letting you know: a point, a sound, a sign or a word.',
      cards: parseCards(`
  touch-point | Look at this! (Touch a picture in a book.) | Looks at the picture you touch
  near-point | Look! (Point to a toy an arm's length away.) | Follows a near point
  far-point | Look over there! (Point to a toy across the room.) | Follows a far point
  up-point | Look up! (Point to something above you.) | Follows a point upward
  behind-point | Look behind you! (Point to a toy behind your child.) | Turns to follow your point
  head-turn | Wow! (Turn your head toward a toy without pointing.) | Looks where you are facing
  show | Show me what you have. | Holds the item out to you
  surprise | (Start a wind-up toy off to one side, then wait.) | Draws your attention to the toy
  book | (Open a book to a funny picture, then wait.) | Points out something on the page
  creation | (Wait nearby as your child finishes a drawing or a tower.) | Shows you what they made
`),
    },
    {
      id: 'attending-waiting',
      name: 'Waits for a turn or an item',
      level: 2,
      description:
        'Say how long the wait will be, and count on your fingers or show a timer. Hand the item over the moment the time is up. Moving, humming or playing with something else while waiting is fine. Lengthen the wait only when the shorter one is easy.',
      cards: parseCards(`
  2-seconds | Wait. One, two. (Hold the toy, then give it.) | Waits 2 seconds
  5-seconds | Wait while I count to five. | Waits 5 seconds
  10-seconds | Wait while I count to ten. | Waits 10 seconds
  go | Ready, set... (Pause for 3 seconds.) Go! | Waits for “go”
  30-seconds | Wait for the timer. (Set it for 30 seconds.) | Waits 30 seconds
  1-minute | Wait while I finish this. (Take 1 minute.) | Waits 1 minute
  2-minutes | It will be ready in two minutes. You can play while you wait. | Waits 2 minutes
`),
    },
    {
      id: 'attending-activity',
      name: 'Stays with an activity',
      level: 2,
      description:
        'Choose tasks with a clear end, and put out only the pieces needed. Help at first, then help less. Count the trial as correct when your child finishes, whether sitting, standing or moving about.',
      cards: parseCards(`
  three-blocks | Put these three blocks in the bucket. | Puts in three blocks
  rings | Put all the rings on the stacker. | Finishes the ring stacker
  puzzle | Finish the puzzle. (Offer one with four pieces.) | Finishes a four-piece puzzle
  song | Let's sing a song together. | Stays for a whole song
  book | Let's look at this book. (Choose a short one.) | Stays for a short book
  first-then | First the puzzle, then bubbles. | Finishes the first activity
  two-tasks | Do this one, then that one. (Set out two easy tasks.) | Finishes two tasks in a row
`),
    },
    {
      id: 'attending-group',
      name: 'Follows along in a group',
      level: 3,
      description:
        "Practice with family members or one or two other children. Speak to the whole group without using your child's name. Where a direction is for only some people, make sure it is clear whether it includes your child.",
      cards: parseCards(`
  stand | Everybody, stand up. | Stands with the group
  circle | Everyone, come sit in the circle. | Joins the circle
  board | Everyone, look at this picture. | Looks at the picture
  line | Everybody, line up at the door. | Lines up
  signal | When the music stops, freeze. (Play music, then stop it.) | Stops with the music
  included | If you are wearing a shirt, clap your hands. | Claps if it applies
  excluded | If you are a grown-up, stand up. | Stays seated
  peer | (Ask another person by name to touch their head.) | Waits for their own direction
  pass | Take one and pass the rest. (Hand over some paper.) | Takes one and passes the rest
  hand | Raise your hand if you want a turn. | Raises a hand or declines
`),
    },
    {
      id: 'attending-memory',
      name: 'Watches and remembers',
      level: 3,
      description:
        'Make it a game, and swap roles now and then. Name each item together before you hide anything. If your child forgets, show the items again and use fewer next time.',
      cards: parseCards(`
  delay | Find it. (Hide a toy under one of three cups as your child watches, then wait 5 seconds.) | Finds the toy after a delay
  moved | Find it. (Hide a toy under one of two cups, then slowly swap them.) | Follows the moving cup
  missing-two | What is missing? (Show two toys, cover them and remove one.) | Recalls the missing toy of two
  missing-three | What is missing? (Show three toys, cover them and remove one.) | Recalls the missing toy of three
  added | What is new? (Show three toys, cover them and add one.) | Picks out the new toy
  order | Put them back the same way. (Show three toys in a row, then mix them up.) | Restores the order
  picture | What did you see? (Show a picture for 5 seconds, then hide it.) | Recalls one thing in the picture
`),
    },
  ],
);
