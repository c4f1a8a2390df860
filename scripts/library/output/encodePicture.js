const sharp = require('sharp');

const {outlinePaleImage} = require('./outline');

const IMAGE_SIZE = 1024;
const PADDING = 64;
const CONTENT_SIZE = IMAGE_SIZE - 2 * PADDING;
const SVG_BASE_DENSITY = 72;
const TRANSPARENT = {r: 0, g: 0, b: 0, alpha: 0};
const CONTAIN = {fit: 'contain', background: TRANSPARENT};
const WEBP_OPTIONS = {quality: 82, alphaQuality: 70};

const loadSvg = async svg => {
  const input = Buffer.from(svg);
  const {width, height} = await sharp(input).metadata();
  const density = (SVG_BASE_DENSITY * IMAGE_SIZE) / Math.max(width, height);
  return sharp(input, {density});
};

const addPadding = image =>
  image.resize(CONTENT_SIZE, CONTENT_SIZE, CONTAIN).extend({
    top: PADDING,
    bottom: PADDING,
    left: PADDING,
    right: PADDING,
    background: TRANSPARENT,
  });

const LAYOUTS = {
  // Keeps the viewBox, because size and position are the content of a drawing.
  viewBox: async svg =>
    (await loadSvg(svg)).resize(IMAGE_SIZE, IMAGE_SIZE, CONTAIN),
  trimmed: async svg =>
    outlinePaleImage(
      addPadding((await loadSvg(svg)).trim({background: TRANSPARENT})),
      IMAGE_SIZE,
    ),
  photo: async bytes => addPadding(sharp(bytes).ensureAlpha()),
};

/** Returns `content` (SVG text or a photo's bytes) as a square WebP image. */
const encodePicture = async (content, {layout = 'viewBox', hueRotation}) => {
  const image = await LAYOUTS[layout](content);
  if (hueRotation) {
    image.modulate({hue: hueRotation});
  }
  return image.webp(WEBP_OPTIONS).toBuffer();
};

module.exports = {encodePicture};
