import { TINT_NAMES } from '../model/icon';
import { TINT_COLORS } from '../theme/palette';

const AVATAR_COLORS = TINT_NAMES.filter(name => name !== 'gray').map(
  name => TINT_COLORS[name],
);

/** The first letters of the first and last word. Empty when no word has a letter. */
export function getInitials(name: string): string {
  const letters = name
    .split(/\s+/)
    .flatMap(word => word.match(/\p{L}/u)?.[0] ?? []);
  const initials = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  return initials.join('').toUpperCase();
}

export function getAvatarColor(name: string): string {
  let sum = 0;
  for (let index = 0; index < name.length; index++) {
    sum += name.charCodeAt(index);
  }
  return AVATAR_COLORS[sum % AVATAR_COLORS.length];
}
