const {parseCards} = require('../../skillTables');

module.exports = [
  {
    id: 'conversation-about-me',
    name: 'Answers questions about self',
    level: 1,
    description:
      'Ask, then give the answer right away for your child to repeat or select. Wait a little longer before helping each time. Practice with different people asking.',
    cards: parseCards(`
  name | What is your name? | Gives first name
  age | How old are you? | Gives age or shows fingers
  photo | Who is this? (Show a photo of your child.) | “Me” or own name
  me | Who am I? (Point to yourself.) | Gives the name they call you
  owner | Whose shoes are these? (Point to your child's shoes.) | “Mine” or own name
  live-with | Who lives with you? | Names someone at home
`),
  },
  {
    id: 'conversation-my-life',
    name: 'Talks about family and school',
    level: 2,
    description:
      'Use photos of the real people and places as prompts. Leave out any card that does not fit your family, and update the answers as they change.',
    cards: parseCards(`
  last-name | What is your last name? | Gives last name
  family | Who is in your family? | Names family members
  pet | Do you have a pet? | Answers yes or no truthfully
  teacher | Who is your teacher? | Names their teacher
  school | What school do you go to? | Names their school
  travel | How do you get to school? | Tells how they travel
  friend | Who do you like to play with? | Names a friend or relative
  hair | What color is your hair? | Gives hair color
  town | What city or town do you live in? | Names their city or town
  birthday | When is your birthday? | Gives the month and day
`),
  },
  {
    id: 'conversation-favorites',
    name: 'Shares likes and dislikes',
    level: 2,
    description:
      'There is no single right answer: any reply that fits the question counts, and it may change from day to day. Offer two choices as a prompt. Share your own answer too.',
    cards: parseCards(`
  food | What is your favorite food? | Names a food
  drink | What do you like to drink? | Names a drink
  color | What is your favorite color? | Names a color
  toy | What is your favorite toy? | Names a toy
  animal | What is your favorite animal? | Names an animal
  song | What song do you like? | Names or sings a song
  show | What do you like to watch? | Names a show or video
  outside | What do you like to do outside? | Names an activity
  place | Where do you like to go? | Names a place
  dislike | What food don't you like? | Names a disliked food
  sound | What sound bothers you? | Names a sound, or says none
  calm | What helps you feel calm? | Names something calming
`),
  },
  {
    id: 'conversation-events',
    name: 'Talks about the day',
    level: 3,
    description:
      'Ask only about things you can check. Start right after the event, and stretch the delay to hours over time. Photos taken during the day make good prompts.',
    cards: parseCards(`
  now | What are you doing right now? | Tells the current activity
  wearing | What are you wearing today? | Names their clothing
  weather | What is the weather like today? | Describes the weather
  just | What did we just do? | Tells the last activity
  breakfast | What did you have for breakfast? | Tells what they ate
  went | Where did you go today? | Names a place they went
  saw | Who did you see today? | Names someone they saw
  best | What was the best part of your day? | Tells one event
  next | What are we going to do next? | Tells the next activity
  yesterday | What did you do yesterday? | Tells one event from yesterday
  tomorrow | What will you do tomorrow? | Tells one plan
`),
  },
  {
    id: 'conversation-comments',
    name: 'Replies to a comment',
    level: 3,
    description:
      "Make the comment and wait, without asking a question. Any reply on the same topic is correct. Begin with your child's own interests, and have a second person model a reply if needed.",
    cards: parseCards(`
  pizza | I like pizza. | Comments about food
  shirt | I am wearing a shirt. | Tells what they are wearing
  see | I see a window. | Tells something they see
  toy | I have a car. (Hold it, and give your child another toy.) | Tells what they have
  animal | My favorite animal is a dog. | Comments about animals
  draw | I am drawing a house. (Draw side by side.) | Tells what they are drawing
  walk | I went for a walk today. | Tells something they did
  cold | Brr, I feel cold. | Tells how they feel, or offers help
  song | I love this song. (Play some music.) | Comments about the music
  tired | I am so tired today. | Replies about being tired
`),
  },
  {
    id: 'conversation-follow-up',
    name: 'Asks a follow-up question',
    level: 3,
    description:
      'Say the line as if you have exciting news, then stop. Prompt with a written or whispered question. Always give an interesting answer, since that is the reward. Any related question counts.',
    cards: parseCards(`
  guess | Guess what! | “What?”
  bag | I have something in this bag. | “What is it?”
  went | I went somewhere fun. | “Where did you go?”
  saw | I saw someone you know. | “Who did you see?”
  ate | I ate something yummy. | “What did you eat?”
  pet | My friend got a new pet. | “What kind?”
  trip | We are going to do something special soon. | “When?” or “What?”
  laugh | I can't stop laughing! | “What's so funny?”
  trick | I know how to do a magic trick. | “Can you show me?”
  return | I'm glad to see you. How are you? | Answers, then asks “How are you?”
`),
  },
];
