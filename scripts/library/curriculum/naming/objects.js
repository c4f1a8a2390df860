const {createObjectSkill} = require('./factories');

module.exports = [
  {
    id: 'naming-clothes',
    name: 'Clothes',
    level: 1,
    conceptIds: 'shirt pants socks shoe hat coat dress shorts boot gloves',
    note: 'Accept “jeans,” “sneaker” and “jacket.”',
  },
  {
    id: 'naming-toys',
    name: 'Toys',
    level: 1,
    conceptIds:
      'ball balloon teddy_bear bubbles book puzzle kite slide robot present',
  },
  {
    id: 'naming-home',
    name: 'Things at home',
    level: 1,
    conceptIds: 'bed chair door window couch tv phone clock key box',
    note: 'Accept “sofa” for the couch.',
  },
  {
    id: 'naming-vehicles',
    name: 'Things that go',
    level: 1,
    conceptIds:
      'car bus train airplane boat bike truck fire_truck police_car helicopter',
  },
  {
    id: 'naming-body-parts',
    name: 'Body parts',
    level: 1,
    conceptIds: 'eye nose mouth ear hand foot arm leg tooth tongue',
    note: 'Accept “lips” for the mouth and “muscle” for the arm. Afterward, find the same part on yourselves.',
  },
  {
    id: 'naming-mealtime',
    name: 'Mealtime things',
    level: 1,
    conceptIds: 'cup spoon bowl plate bottle knife jar teapot can chopsticks',
  },
  {
    id: 'naming-bathroom',
    name: 'Bathroom things',
    level: 1,
    conceptIds:
      'toilet bathtub toothbrush soap shower toilet_paper comb lotion mirror',
    note: 'Accept “potty,” “tub,” “pick” for the comb and “soap” for the lotion.',
  },
  {
    id: 'naming-more-clothes',
    name: 'More clothes',
    level: 2,
    conceptIds:
      'scarf underwear swimsuit cap flip_flop sandal tie vest tank_top helmet',
    note: 'Accept “hat” for the cap, “shoe” for the sandal and “bathing suit” for the swimsuit.',
  },
  {
    id: 'naming-accessories',
    name: 'Things we wear and carry',
    level: 2,
    conceptIds:
      'glasses sunglasses watch umbrella backpack purse ring bow crown suitcase money',
  },
  {
    id: 'naming-cleaning',
    name: 'Cleaning and carrying',
    level: 2,
    conceptIds:
      'broom trash_can bucket sponge basket bags shopping_cart plunger',
    note: 'Accept “garbage can” and “pail.”',
  },
  {
    id: 'naming-around-the-house',
    name: 'Around the house',
    level: 2,
    conceptIds:
      'light_bulb candle flashlight picture plant lock mailbox envelope newspaper',
  },
  {
    id: 'naming-electronics',
    name: 'Electronics',
    level: 2,
    conceptIds:
      'computer laptop camera headphones keyboard telephone radio battery plug printer computer_mouse video_camera',
    note: 'Accept “phone” for the telephone.',
  },
  {
    id: 'naming-school',
    name: 'School supplies',
    level: 2,
    conceptIds:
      'pencil crayon scissors pen paper paintbrush paint ruler notebook folder',
  },
  {
    id: 'naming-more-vehicles',
    name: 'More things that go',
    level: 2,
    conceptIds:
      'ambulance tractor motorcycle rocket scooter taxi van pickup_truck race_car sailboat canoe ship',
  },
  {
    id: 'naming-more-toys',
    name: 'More toys',
    level: 2,
    conceptIds:
      'yo_yo dice video_game doll magic_wand skateboard roller_skate sled boomerang flying_disc',
    note: 'Accept “die,” “controller” and “Frisbee.”',
  },
  {
    id: 'naming-sports',
    name: 'Sports gear',
    level: 2,
    conceptIds:
      'basketball baseball football volleyball tennis_racket hockey_stick ice_skate goal trophy medal',
  },
  {
    id: 'naming-instruments',
    name: 'Musical instruments',
    level: 2,
    conceptIds:
      'drum guitar piano bell trumpet violin microphone maracas flute',
  },
  {
    id: 'naming-celebrations',
    name: 'Celebrations and stories',
    level: 2,
    conceptIds:
      'heart pumpkin christmas_tree fireworks ghost treasure_chest spaceship lantern carousel_horse',
    note: 'Accept “jack-o’-lantern” and “UFO.”',
  },
  {
    id: 'naming-tools',
    name: 'Tools',
    level: 2,
    conceptIds: 'hammer saw screwdriver wrench shovel ladder toolbox axe',
  },
  {
    id: 'naming-health',
    name: 'At the doctor’s office',
    level: 3,
    conceptIds:
      'bandage thermometer stethoscope wheelchair shot pill crutch x_ray lab_coat',
    note: 'Accept “Band-Aid” and “medicine.”',
  },
  {
    id: 'naming-more-body-parts',
    name: 'More body parts',
    level: 3,
    conceptIds: 'finger thumb bone brain lungs',
    note: 'Afterward, point to where each one is on your body.',
  },
  {
    id: 'naming-workshop',
    name: 'Workshop and sewing things',
    level: 3,
    conceptIds:
      'bricks chain hook bolt gear needle thread yarn safety_pin fire_extinguisher',
  },
  {
    id: 'naming-classroom',
    name: 'Classroom and office',
    level: 3,
    conceptIds:
      'calendar map paper_clip pushpin clipboard abacus briefcase graduation_cap stopwatch hourglass',
  },
  {
    id: 'naming-science',
    name: 'Science tools',
    level: 3,
    conceptIds:
      'magnet magnifying_glass microscope telescope goggles test_tube compass scale',
  },
  {
    id: 'naming-travel',
    name: 'Getting around',
    level: 3,
    conceptIds:
      'wheel traffic_light train_tracks gas_pump subway moped cable_car crane parachute anchor life_ring ticket',
  },
  {
    id: 'naming-dressing-up',
    name: 'Dressing up and going out',
    level: 3,
    conceptIds:
      'high_heel top_hat ballet_shoes sari kimono lipstick razor diamond coin credit_card',
  },
  {
    id: 'naming-hobbies',
    name: 'Games and hobbies',
    level: 3,
    conceptIds:
      'fishing_pole bowling_pins paddle boxing_glove snorkel target megaphone',
  },
  {
    id: 'naming-more-instruments',
    name: 'More musical instruments',
    level: 3,
    conceptIds: 'saxophone harp accordion banjo trombone music_notes',
  },
].map(createObjectSkill);
