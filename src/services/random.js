import sortBy from 'lodash/sortBy';
import alea from 'seedrandom/lib/alea';

/** Returns a number in [0, 1) that is always the same for the same `seedParts`. */
const drawNumber = seedParts => alea(seedParts.join('/'))();

/** Returns an integer in [0, `count`) that is always the same for the same `seedParts`. */
export const drawIndex = (count, seedParts) =>
  Math.floor(drawNumber(seedParts) * count);

/** Shuffles distinct strings or numbers. Removing one of `values` leaves the others in the same order. */
export const shuffleValues = (values, seedParts) =>
  sortBy(values, value => drawNumber([value, ...seedParts]));
