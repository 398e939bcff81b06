/* eslint-disable no-bitwise -- A mask is a bit set. */

/** Keeps a mask within the engines' small integers and gives a to z a bit each. */
const MASK_BIT_COUNT = 30;

/** A lossy set of the code units of `text`: a clear bit proves a unit absent. */
export function createCharacterMask(text: string): number {
  let mask = 0;
  for (let index = 0; index < text.length; index++) {
    mask |= 1 << (text.charCodeAt(index) % MASK_BIT_COUNT);
  }
  return mask;
}
