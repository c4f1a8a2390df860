import alea from 'seedrandom/lib/alea';
import {v4} from 'uuid';

/** Returns draws that repeat for the same `seed`. */
export const createRandom = seed => {
  const drawFraction = alea(seed);
  const drawInteger = (min, max) =>
    min + Math.floor(drawFraction() * (max - min + 1));
  return {
    drawInteger,
    drawBoolean: probability => drawFraction() < probability,
    drawItem: items => items[drawInteger(0, items.length - 1)],
    drawId: () =>
      v4({random: Array.from({length: 16}, () => drawInteger(0, 255))}),
  };
};
