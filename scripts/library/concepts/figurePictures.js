// The icon sets draw these concepts as heads only, so each head gets a body.
const {SVG_NAMESPACES, getIconSvg} = require('../icons');

const drawStroke = (pathData, color, width) =>
  `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

const drawEllipse = (x, y, radiusX, radiusY, color) =>
  `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${color}"/>`;

const drawRectangle = (x, y, width, height, color) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="2.5" fill="${color}"/>`;

const mirrorShapes = shapes =>
  `${shapes}<g transform="matrix(-1 0 0 1 100 0)">${shapes}</g>`;

const drawTuftedTail = ({fur, tip}) =>
  drawStroke('M68 88Q88 88 84 66', fur, 3.5) + drawEllipse(83.5, 63, 4, 6, tip);

const drawBushyTail = ({limb, tip}) =>
  `<path d="M64 93Q94 94 90 54Q72 60 70 78Z" fill="${limb}"/>` +
  `<path d="M90 54Q81 57 76 64L83 65L90.2 71Z" fill="${tip}"/>`;

const drawSeatedAnimal = ({fur, limb, chest, drawTail, tip}) =>
  drawTail({fur, limb, tip}) +
  mirrorShapes(
    drawEllipse(34, 82, 10, 12, limb) + drawEllipse(29, 92, 8, 4, limb),
  ) +
  `<path d="M37 38Q28 62 35 90H65Q72 62 63 38Z" fill="${limb}"/>` +
  drawEllipse(50, 62, 11, 20, chest) +
  mirrorShapes(
    drawStroke('M39 54L43 90', fur, 9) + drawEllipse(42.5, 93, 6, 4, fur),
  );

// On four legs, because an upright bear looks like a teddy bear.
const drawBear = ({fur, limb, farLimb}) =>
  drawStroke('M46 60L47 79H44M73 60L70 79H67', farLimb, 12) +
  drawEllipse(94, 44, 4, 4, fur) +
  `<path d="M22 40Q36 22 54 28Q92 22 94 52Q92 70 60 69Q28 70 22 40Z" fill="${fur}"/>` +
  drawStroke('M36 52L33 80H29M84 56L86 80H82', limb, 13);

const drawFrog = ({fur, limb, chest}) =>
  mirrorShapes(
    drawStroke('M38 74L20 57L25 79', limb, 10) +
      drawStroke('M12 80L25 81L14 86M25 81L21 88', limb, 3.5),
  ) +
  drawEllipse(50, 60, 20, 21, fur) +
  drawEllipse(50, 64, 11, 15, chest) +
  mirrorShapes(
    drawStroke('M35 56Q34 70 40 82', limb, 5.5) +
      drawStroke('M34 87L40 82V89M40 82L46 87', limb, 3),
  );

const drawRobot = ({metal, joint}) =>
  drawRectangle(44, 38, 12, 12, joint) +
  mirrorShapes(
    drawStroke('M34 54H24V68', joint, 5) +
      drawStroke('M19 76Q19 68 24 68Q29 68 29 76', metal, 3.5) +
      drawRectangle(38, 74, 8, 18, joint) +
      drawRectangle(33, 90, 15, 7, metal),
  ) +
  drawRectangle(32, 47, 36, 31, metal) +
  drawRectangle(38, 52, 24, 11, '#E8F7FF') +
  drawEllipse(42, 70, 3, 3, '#E5484D') +
  drawEllipse(50, 70, 3, 3, '#FFC53D') +
  drawEllipse(58, 70, 3, 3, '#46A758');

const drawPerson = ({skin, shirt, pants}) =>
  mirrorShapes(
    drawStroke('M44.5 70V93', pants, 9) +
      drawEllipse(43, 96, 6.5, 3.5, '#3B3F4A') +
      drawStroke('M39 48L32 69', skin, 5.5) +
      drawStroke('M40 47L36.5 55', shirt, 8),
  ) +
  drawRectangle(38.5, 43, 23, 29, shirt) +
  drawEllipse(50, 42, 4.5, 5, skin);

const drawBaby = ({skin, shirt}) =>
  mirrorShapes(
    drawStroke('M42 72L31 79', skin, 9) +
      drawEllipse(27, 77, 4, 6.5, skin) +
      drawStroke('M39 50L29 61', skin, 7),
  ) +
  drawEllipse(50, 59, 15, 18, shirt) +
  `<path d="M35.5 65H64.5Q63 79 50 80Q37 79 35.5 65Z" fill="#EEF2F7" stroke="#C5CEDA" stroke-width=".7"/>`;

const BEAR = {headBounds: {x: 2, y: 20, width: 36, height: 36}};
const LION = {drawTail: drawTuftedTail, chest: '#FFE9B8', tip: '#6D4C41'};
const CANINE = {drawTail: drawBushyTail, chest: '#F1ECE6', tip: '#E6DFD6'};

// prettier-ignore
const FIGURES = [
  ['lion', 'noto:lion', drawSeatedAnimal, {...LION, fur: '#FFC022', limb: '#E8A317'}],
  ['lion', 'twemoji:lion', drawSeatedAnimal, {...LION, fur: '#FFCC4D', limb: '#EBAE35'}],
  ['lion', 'emojione:lion', drawSeatedAnimal, {...LION, fur: '#E5BC5E', limb: '#CDA045'}],
  ['fox', 'noto:fox', drawSeatedAnimal, {...CANINE, fur: '#FF7A1F', limb: '#E25F0C'}],
  ['fox', 'twemoji:fox', drawSeatedAnimal, {...CANINE, fur: '#F4900C', limb: '#D97706'}],
  ['wolf', 'noto:wolf', drawSeatedAnimal, {...CANINE, fur: '#B0B0B0', limb: '#8E8E8E'}],
  ['wolf', 'twemoji:wolf', drawSeatedAnimal, {...CANINE, fur: '#8899A6', limb: '#66757F'}],
  ['bear', 'noto:bear', drawBear, {...BEAR, fur: '#7A5349', limb: '#7A5349', farLimb: '#5D3D35'}],
  ['bear', 'twemoji:bear', drawBear, {...BEAR, fur: '#B05C44', limb: '#B05C44', farLimb: '#8C4632'}],
  ['panda', 'twemoji:panda', drawBear, {...BEAR, fur: '#DADDE0', limb: '#272B2B', farLimb: '#141717'}],
  ['polar_bear', 'twemoji:polar-bear', drawBear, {...BEAR, fur: '#D9E1E7', limb: '#D9E1E7', farLimb: '#B8C5CE'}],
  ['frog', 'noto:frog', drawFrog, {fur: '#B7D118', limb: '#93AD10', chest: '#EEF5B5'}],
  ['frog', 'twemoji:frog', drawFrog, {fur: '#77B255', limb: '#5C913B', chest: '#C6E5B3'}],
  ['frog', 'emojione:frog', drawFrog, {fur: '#83BF4F', limb: '#699E3A', chest: '#F9F3D9'}],
  ['robot', 'noto:robot', drawRobot, {metal: '#90A4AE', joint: '#546E7A'}],
  ['robot', 'twemoji:robot', drawRobot, {metal: '#55ACEE', joint: '#2A6797'}],
  ['baby', 'noto:baby-medium-skin-tone', drawBaby, {skin: '#BA8D68', shirt: '#FFD666'}],
  ['baby', 'twemoji:baby-dark-skin-tone', drawBaby, {skin: '#7C533E', shirt: '#8FD9C4'}],
  ['baby', 'emojione:baby-light-skin-tone', drawBaby, {skin: '#FFE1BD', shirt: '#B9A7F0'}],
  ['boy', 'noto:boy-dark-skin-tone', drawPerson, {skin: '#70534A', shirt: '#F2994A', pants: '#3F6FB5'}],
  ['boy', 'twemoji:boy-medium-light-skin-tone', drawPerson, {skin: '#F3D2A2', shirt: '#46A758', pants: '#5B6472'}],
  ['girl', 'noto:girl-light-skin-tone', drawPerson, {skin: '#F9DDBD', shirt: '#8E6BD8', pants: '#3F6FB5'}],
  ['girl', 'twemoji:girl-medium-dark-skin-tone', drawPerson, {skin: '#AF7E57', shirt: '#FFC53D', pants: '#D6558F'}],
  ['grandma', 'noto:old-woman-medium-dark-skin-tone', drawPerson, {skin: '#A56941', shirt: '#2BA39A', pants: '#5B6472'}],
  ['grandma', 'emojione:old-woman-light-skin-tone', drawPerson, {skin: '#FFE1BD', shirt: '#D6558F', pants: '#4A4F8C'}],
  ['grandpa', 'noto:old-man-medium-light-skin-tone', drawPerson, {skin: '#E0BB95', shirt: '#4C86C6', pants: '#7A6652'}],
  ['grandpa', 'twemoji:old-man-medium-skin-tone', drawPerson, {skin: '#D5AB88', shirt: '#B5533C', pants: '#5B6472'}],
];

const HEAD_BOUNDS = {x: 28, y: 2, width: 44, height: 44};

module.exports = FIGURES.map(([conceptId, iconId, drawBody, options]) => {
  const [source] = iconId.split(':');
  return {
    conceptId,
    variant: source,
    source,
    layout: 'trimmed',
    render: () =>
      `<svg ${SVG_NAMESPACES} viewBox="0 0 100 100">${drawBody(options)}${getIconSvg(iconId, options.headBounds ?? HEAD_BOUNDS)}</svg>`,
  };
});
