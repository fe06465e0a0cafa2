import seedrandom from 'seedrandom';

export function createSeededRandom(seed) {
  const getFraction = seedrandom(String(seed));
  const getInteger = (exclusiveMaximum) => Math.floor(getFraction() * exclusiveMaximum);
  return { getFraction, getInteger, pick: (items) => items[getInteger(items.length)] };
}
