const {SLATE, TONES, WHITE} = require('./palette');
const {
  defineComposition,
  defineOriginal,
  drawIcon,
  drawLine,
  drawPath,
  drawRect,
  positionFigure,
} = require('./svg');
const {drawText} = require('./text');
const {drawThing} = require('./things');

const {oak, sky, steel} = TONES;

const drawBackdrop = (wallColor, floorColor) => [
  drawRect(4, 12, 120, 104, 8, wallColor),
  drawPath('M4 88h120v20a8 8 0 0 1-8 8H12a8 8 0 0 1-8-8Z', floorColor),
];

const drawThingAt = (thingId, x, y, size, variantIndex) =>
  positionFigure(drawThing(thingId, variantIndex), x, y, size);
const drawIconAt = (iconName, x, y, size) =>
  positionFigure(drawIcon(iconName), x, y, size);

const drawings = [
  defineOriginal('room_kitchen', 'Kitchen', () => [
    drawBackdrop('#FFF0C9', '#D8C3A5'),
    [46, 64, 82, 100].map(x => [
      drawRect(x, 20, 17, 22, 1.5, oak.light, oak.dark),
      drawLine(`M${x + 6} 37h5`, oak.dark, 1.6),
    ]),
    drawThingAt('fridge', 25, 68, 68),
    drawThingAt('stove', 62, 81, 46),
    drawThingAt('pot', 62, 61, 19, 1),
    drawThingAt('sink', 101, 80, 46),
  ]),
  defineComposition('room_bathroom', 'Bathroom', () => [
    drawBackdrop('#CFEDEF', '#8FB9C9'),
    drawThingAt('towel', 106, 40, 26, 1),
    drawIconAt('mirror', 72, 42, 26),
    drawThingAt('sink', 72, 79, 36),
    drawIconAt('bathtub', 32, 80, 52),
    drawIconAt('toilet', 105, 86, 36),
  ]),
  defineComposition('room_bedroom', 'Bedroom', () => [
    drawBackdrop('#E5DCF7', '#D9B88C'),
    drawThingAt('curtains', 48, 38, 40),
    drawThingAt('dresser', 104, 80, 38),
    drawThingAt('lamp', 104, 54, 24),
    drawIconAt('bed', 46, 72, 76),
  ]),
  defineComposition('room_living_room', 'Living room', () => [
    drawBackdrop('#FBE3D3', '#D9B88C'),
    drawThingAt('rug', 64, 105, 46, 1),
    drawIconAt('framed-picture', 30, 42, 24),
    drawIconAt('couch-and-lamp', 42, 66, 68),
    drawThingAt('table', 101, 85, 38, 1),
    drawIconAt('television', 101, 59, 34),
  ]),
  defineComposition('room_classroom', 'Classroom', () => [
    drawBackdrop('#FFF3D6', '#CDBBA0'),
    drawRect(14, 22, 74, 42, 2, oak.dark),
    drawRect(17, 25, 68, 36, 1, '#2F6B52'),
    drawText('A B C', 51, 36, 13, WHITE),
    drawText('1 + 2 = 3', 51, 52, 10, WHITE),
    drawThingAt('bookshelf', 106, 70, 44),
    drawIconAt('globe-showing-americas', 106, 42, 15),
    [28, 70].map(x => [
      drawThingAt('table', x, 96, 34),
      drawIconAt('open-book', x, 85, 13),
      drawIconAt('chair', x + 17, 98, 24),
    ]),
  ]),
  defineComposition('room_laundry_room', 'Laundry room', () => [
    drawBackdrop('#DCEBFA', steel.main),
    drawLine('M12 24h104', SLATE, 1.2),
    drawIconAt('t-shirt', 32, 35, 26),
    drawIconAt('socks', 64, 33, 19),
    drawIconAt('shorts', 94, 34, 23),
    drawThingAt('washing_machine', 28, 79, 52),
    drawThingAt('washing_machine', 67, 79, 52, 1),
    drawIconAt('basket', 104, 92, 30),
  ]),
  defineComposition('room_playground', 'Playground', () => [
    drawBackdrop(sky.light, '#8CCB6E'),
    drawIconAt('sun', 106, 28, 22),
    drawIconAt('cloud', 60, 27, 22),
    drawThingAt('swing', 34, 68, 54),
    drawIconAt('playground-slide', 92, 71, 52),
    drawThingAt('seesaw', 60, 101, 38),
  ]),
];

module.exports = {drawings};
