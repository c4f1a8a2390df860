const sharp = require('sharp');

const CHANNEL_COUNT = 4;
const OUTLINE_COLOR = '#8793A0';
const BLUR_SIGMA = 5;
// Multiplies the blurred alpha, so that the outline is opaque for about 6 px.
const OUTLINE_GAIN = 8;
// A blurred alpha below this value marks a pixel at or beyond the silhouette's edge.
const EDGE_ALPHA = 200;
// Translucent areas, such as bubbles, belong to the silhouette and get no backing.
const MIN_VISIBLE_ALPHA = 40;
const PALE_CHANNEL_VALUE = 208;
const MAX_PALE_EDGE_RATIO = 0.25;

const isPalePixel = (pixels, offset) =>
  pixels
    .subarray(offset, offset + 3)
    .every(value => value > PALE_CHANNEL_VALUE);

const getPaleEdgeRatio = (pixels, blurredAlpha) => {
  let edgeCount = 0;
  let paleCount = 0;
  blurredAlpha.forEach((alpha, index) => {
    const offset = index * CHANNEL_COUNT;
    if (alpha < EDGE_ALPHA && pixels[offset + 3] > EDGE_ALPHA) {
      edgeCount += 1;
      paleCount += isPalePixel(pixels, offset) ? 1 : 0;
    }
  });
  return edgeCount > 0 ? paleCount / edgeCount : 0;
};

/** Returns the square RGBA `image`, outlined if its edge is too pale for a white card. */
const outlinePaleImage = async (image, size) => {
  const dimensions = {width: size, height: size};
  const raw = {...dimensions, channels: CHANNEL_COUNT};
  const rawAlpha = {...dimensions, channels: 1};
  const pixels = await image.raw().toBuffer();
  const alphaChannel = await sharp(pixels, {raw})
    .extractChannel('alpha')
    .raw()
    .toBuffer();
  const silhouette = alphaChannel.map(alpha =>
    alpha > MIN_VISIBLE_ALPHA ? 255 : 0,
  );
  const blurredAlpha = await sharp(silhouette, {raw: rawAlpha})
    .extractChannel(0)
    .blur(BLUR_SIGMA)
    .raw()
    .toBuffer();
  if (getPaleEdgeRatio(pixels, blurredAlpha) <= MAX_PALE_EDGE_RATIO) {
    return sharp(pixels, {raw});
  }
  const outlineAlpha = blurredAlpha.map(alpha =>
    alpha < EDGE_ALPHA ? Math.min(255, alpha * OUTLINE_GAIN) : 0,
  );
  const outline = await sharp({
    create: {...dimensions, channels: 3, background: OUTLINE_COLOR},
  })
    .joinChannel(outlineAlpha, {raw: rawAlpha})
    .raw()
    .toBuffer();
  return sharp(outline, {raw}).composite([{input: pixels, raw}]);
};

module.exports = {outlinePaleImage};
