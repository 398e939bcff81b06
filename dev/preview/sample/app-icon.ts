/** A Simple Icons logo, or a colour on which the label's initial is drawn. */
export interface Logo {
  hex: string;
  svg?: string;
}

const WORK_BADGE =
  '<circle cx="38" cy="38" r="10" fill="#fff"/><path fill="#1A73E8" d="M35 32h6v2.5h3V43H32v-8.5h3zm1.5 1.3v1.2h3v-1.2z"/>';

function isLight(hex: string): boolean {
  const [red, green, blue] = [0, 2, 4].map(offset =>
    parseInt(hex.slice(offset, offset + 2), 16),
  );
  return 0.299 * red + 0.587 * green + 0.114 * blue > 190;
}

export function createIconUri(
  label: string,
  { hex, svg }: Logo,
  isBadged = false,
): string {
  const fill = isLight(hex) ? '#111' : '#fff';
  const mark = svg
    ? `<svg x="11" y="11" width="26" height="26" fill="${fill}">${svg}</svg>`
    : `<text x="24" y="32.5" text-anchor="middle" font-family="sans-serif" font-size="24" font-weight="700" fill="${fill}">${label[0]}</text>`;
  const disc = `<circle cx="24" cy="24" r="24" fill="#${hex}"/>`;
  const badge = isBadged ? WORK_BADGE : '';
  const icon = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48" width="144" height="144">${disc}${mark}${badge}</svg>`;
  return `data:image/svg+xml;base64,${btoa(icon)}`;
}
