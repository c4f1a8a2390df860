const sharp = require('sharp');

const CHANNEL_COUNT = 4;
const OUTLINE_COLOR = '#8793A0';
const BLUR_SIGMA = 5;
// Multiplies the blurred alpha, so that the outline is opaque for about 6 px.
const OUTLINE_GAIN = 8;
// A blurred alpha below this value marks a pixel at or beyond the silhouette's edge.
const EDGE_ALPHA = 200;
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
  return paleCount / edgeCount;
};

/** Returns the square RGBA `image`, outlined if its edge is too pale for a white card. */
const outlinePaleImage = async (image, size) => {
  const dimensions = {width: size, height: size};
  const raw = {...dimensions, channels: CHANNEL_COUNT};
  const pixels = await image.raw().toBuffer();
  const blurredAlpha = await sharp(pixels, {raw})
    .extractChannel('alpha')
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
    .joinChannel(outlineAlpha, {raw: {...dimensions, channels: 1}})
    .raw()
    .toBuffer();
  return sharp(outline, {raw}).composite([{input: pixels, raw}]);
};

module.exports = {outlinePaleImage};
