const {createQuestionSkill} = require('./factories');

module.exports = [
  {
    id: 'listening-function-everyday',
    name: 'Find by use: everyday things',
    level: 2,
    table: `
      bed | Which one do you sleep in?
      cup | Which one do you drink from?
      apple | Which one do you eat?
      book | Which one do you read?
      shoe | Which one do you wear on your foot?
      car | Which one do you drive?
      ball | Which one do you kick?
      crayon | Which one do you color with?
      toothbrush | Which one do you brush your teeth with?
      scissors | Which one do you cut with?`,
  },
  {
    id: 'listening-function-home',
    name: 'Find by use: at home',
    level: 2,
    table: `
      chair | Which one do you sit on?
      tv | Which one do you watch shows on?
      broom | Which one do you sweep with?
      key | Which one unlocks a door?
      spoon | Which one do you eat soup with?
      soap | Which one do you wash your hands with?
      clock | Which one tells time?
      trash_can | Which one do you throw garbage in?
      comb | Which one do you fix your hair with?
      flashlight | Which one helps you see in the dark?`,
  },
  {
    id: 'listening-function-clothes',
    name: 'Find by use: things we wear',
    level: 2,
    table: `
      hat | Which one goes on top of your head?
      socks | Which ones go on your feet?
      gloves | Which ones go on your hands?
      pants | Which ones cover your legs?
      scarf | Which one wraps around your neck?
      glasses | Which ones help you see?
      watch | Which one goes on your wrist?
      swimsuit | Which one do you wear in the pool?
      backpack | Which one do you carry your books in?
      umbrella | Which one do you hold up in the rain?`,
  },
  {
    id: 'listening-function-play',
    name: 'Find by use: play',
    level: 2,
    table: `
      slide | Which one do you go down at the playground?
      bike | Which one do you pedal?
      kite | Which one do you fly on a windy day?
      drum | Which one do you tap to make music?
      teddy_bear | Which one do you cuddle?
      bubbles | Which ones do you blow and pop?
      puzzle | Which one fits together with other pieces?
      present | Which one do you unwrap?
      paintbrush | Which one do you paint with?
      dice | Which one do you roll in a board game?`,
  },
  {
    id: 'listening-function-body',
    name: 'Find by use: the body',
    level: 2,
    table: `
      eye | Which one do you see with?
      ear | Which one do you hear with?
      nose | Which one do you smell with?
      mouth | Which one do you taste with?
      hand | Which one do you wave with?
      foot | Which one do you kick with?`,
  },
  {
    id: 'listening-function-tools',
    name: 'Find by use: tools',
    level: 3,
    table: `
      hammer | Which one pounds nails?
      saw | Which one cuts wood?
      shovel | Which one digs holes?
      ladder | Which one do you climb?
      screwdriver | Which one turns screws?
      ruler | Which one measures how long something is?
      needle | Which one do you sew with?
      bucket | Which one carries water?
      fire_extinguisher | Which one sprays foam on a fire?
      pencil | Which one do you write with?`,
  },
  {
    id: 'listening-function-out',
    name: 'Find by use: out and about',
    level: 3,
    table: `
      camera | Which one takes pictures?
      money | Which one do you pay with?
      suitcase | Which one do you pack for a trip?
      map | Which one shows you where places are?
      helmet | Which one protects your head?
      bandage | Which one covers a cut?
      mailbox | Which one do you put letters in?
      shopping_cart | Which one do you push at the grocery store?
      headphones | Which ones do you listen to music with?
      tent | Which one do you sleep in when you camp?
      thermometer | Which one tells the temperature?
      telescope | Which one helps you look at the stars?`,
  },
  {
    id: 'listening-function-vehicles',
    name: 'Find by use: things that go',
    level: 3,
    table: `
      airplane | Which one lands on a runway?
      boat | Which one travels on water?
      train | Which one runs on tracks?
      fire_truck | Which one carries ladders and hoses to a fire?
      ambulance | Which one rushes sick people to the hospital?
      tractor | Which one works on a farm?
      rocket | Which one goes to space?
      bus | Which one takes lots of children to school?
      crane | Which one lifts heavy things with a hook?`,
  },
  {
    id: 'listening-function-jobs',
    name: 'Find who does the job',
    level: 3,
    table: `
      doctor | Who helps you when you are sick?
      firefighter | Who puts out fires?
      teacher | Who helps you learn at school?
      chef | Who cooks at a restaurant?
      farmer | Who grows food in the fields?
      pilot | Who flies an airplane?
      builder | Who builds houses?
      mechanic | Who fixes cars?
      artist | Who paints pictures?
      singer | Who performs songs on a stage?`,
  },
  {
    id: 'listening-function-places',
    name: 'Find where we go',
    level: 3,
    table: `
      school | Where do you go to learn with your class?
      store | Where do you go to buy food?
      hospital | Where do you go when you are very sick?
      beach | Where do you go to play in the sand?
      castle | Where do kings and queens live?
      bank | Where do people keep their money safe?
      train_station | Where do you wait for a train?
      circus | Where do you see clowns and acrobats?`,
  },
].map(createQuestionSkill);
