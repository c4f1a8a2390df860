const sharp = require('sharp');

const {outlinePaleImage} = require('./outline');

const IMAGE_SIZE = 100;

/** Returns the RGBA pixel at (`x`, 50) after outlining a square that spans 30 to 70. */
const getOutlinedPixel = async (squareAttributes, x) => {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}"><rect x="30" y="30" width="40" height="40" ${squareAttributes}/></svg>`;
  const image = await outlinePaleImage(sharp(Buffer.from(svg)), IMAGE_SIZE);
  const pixels = await image.raw().toBuffer();
  const offset = (50 * IMAGE_SIZE + x) * 4;
  return [...pixels.subarray(offset, offset + 4)];
};

describe('outlinePaleImage', () => {
  it('draws a gray outline around a white shape', async () => {
    expect(await getOutlinedPixel('fill="white"', 28)).toEqual([
      135, 147, 160, 255,
    ]);
  });

  it('draws no outline around a yellow shape', async () => {
    expect(await getOutlinedPixel('fill="yellow"', 28)).toEqual([0, 0, 0, 0]);
  });

  it('keeps the alpha of a translucent interior', async () => {
    const [, , , alpha] = await getOutlinedPixel(
      'fill="white" fill-opacity="0.4" stroke="white" stroke-width="4"',
      50,
    );

    expect(alpha).toBe(102);
  });
});
