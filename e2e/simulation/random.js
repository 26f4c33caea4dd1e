const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator: the same positive `seed` gives the same sequence. */
export const createRandom = seed => {
  let state = seed;
  const pickInteger = limit => {
    state = (state * MULTIPLIER) % MODULUS;
    return Math.floor((state / MODULUS) * limit);
  };
  return { pickInteger, pickItem: items => items[pickInteger(items.length)] };
};
