/** A Simple Icons logo, or a colour on which the label's initial is drawn. */
export interface Logo {
  hex: string;
  svg?: string;
}

/** Shapes are drawn on a grid of 48, at three pixels to a unit. */
const GRID_SIZE = 48;
const SCALE = 3;
const LOGO_GRID_SIZE = 24;
const LOGO_SIZE = 26;
const BRIEFCASE_PATH = 'M35 32h6v2.5h3V43H32v-8.5h3zm1.5 1.3v1.2h3v-1.2z';

function isLight(hex: string): boolean {
  const [red, green, blue] = [0, 2, 4].map(offset =>
    parseInt(hex.slice(offset, offset + 2), 16),
  );
  return 0.299 * red + 0.587 * green + 0.114 * blue > 190;
}

function drawDisc(
  context: CanvasRenderingContext2D,
  center: number,
  radius: number,
  color: string,
): void {
  context.fillStyle = color;
  context.beginPath();
  context.arc(center, center, radius, 0, 2 * Math.PI);
  context.fill();
}

function drawLogo(context: CanvasRenderingContext2D, svg: string): void {
  const margin = (GRID_SIZE - LOGO_SIZE) / 2;
  context.save();
  context.translate(margin, margin);
  context.scale(LOGO_SIZE / LOGO_GRID_SIZE, LOGO_SIZE / LOGO_GRID_SIZE);
  context.fill(new Path2D(svg.match(/ d="([^"]+)"/)![1]));
  context.restore();
}

/** A PNG, which is what the phone's icon cache holds. */
export function createIconUri(
  label: string,
  { hex, svg }: Logo,
  isBadged = false,
): string {
  const canvas = document.createElement('canvas');
  canvas.width = canvas.height = GRID_SIZE * SCALE;
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.scale(SCALE, SCALE);
  drawDisc(context, GRID_SIZE / 2, GRID_SIZE / 2, `#${hex}`);
  context.fillStyle = isLight(hex) ? '#111' : '#fff';
  if (svg) {
    drawLogo(context, svg);
  } else {
    context.font = '700 24px sans-serif';
    context.textAlign = 'center';
    context.fillText(label[0], GRID_SIZE / 2, 32.5);
  }
  if (isBadged) {
    drawDisc(context, 38, 10, '#fff');
    context.fillStyle = '#1A73E8';
    context.fill(new Path2D(BRIEFCASE_PATH));
  }
  return canvas.toDataURL();
}
