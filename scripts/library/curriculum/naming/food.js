const {createObjectSkill} = require('./factories');

module.exports = [
  {
    id: 'naming-fruit',
    name: 'Fruit',
    level: 1,
    conceptIds:
      'apple banana orange grapes strawberry watermelon pear pineapple cherries lemon',
  },
  {
    id: 'naming-everyday-food',
    name: 'Everyday food',
    level: 1,
    conceptIds:
      'pizza bread cheese egg sandwich hamburger hot_dog fries milk juice',
    note: 'Accept “burger” and “juice box.”',
  },
  {
    id: 'naming-treats',
    name: 'Snacks and treats',
    level: 1,
    conceptIds:
      'cookie ice_cream cake cupcake donut candy lollipop chocolate popcorn pretzel',
  },
  {
    id: 'naming-vegetables',
    name: 'Vegetables',
    level: 2,
    conceptIds:
      'carrot corn broccoli tomato potato peas cucumber lettuce pepper onion mushroom beans',
  },
  {
    id: 'naming-breakfast',
    name: 'Breakfast',
    level: 2,
    conceptIds:
      'pancakes waffle bacon bagel fried_egg butter honey croissant coffee tea',
    note: 'Accept “egg” for the fried egg.',
  },
  {
    id: 'naming-lunch-and-dinner',
    name: 'Lunch and dinner',
    level: 2,
    conceptIds:
      'spaghetti rice soup salad taco burrito noodles chicken_leg steak salt',
    note: 'Accept “pasta,” “chicken” and “meat.”',
  },
  {
    id: 'naming-more-fruit',
    name: 'More fruit',
    level: 2,
    conceptIds: 'peach blueberries kiwi mango coconut lime melon avocado',
  },
  {
    id: 'naming-more-food',
    name: 'More things to eat',
    level: 3,
    conceptIds:
      'pie peanut ice pudding snow_cone sushi dumpling curry tamale fortune_cookie eggplant garlic chili_pepper sweet_potato radish',
    note: 'Start with the ones your family eats. Accept “flan” for the pudding and “beet” for the radish.',
  },
].map(createObjectSkill);
