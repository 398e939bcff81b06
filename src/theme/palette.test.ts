import fc from 'fast-check';
import { createPalette, TINT_COLORS } from './palette';

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(color.slice(index, index + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast ratio. */
function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const palettes = fc
  .record({
    accent: fc
      .integer({ min: 0, max: 0xffffff })
      .map(value => `#${value.toString(16).padStart(6, '0')}`),
    isDark: fc.boolean(),
    hasTintedSurfaces: fc.boolean(),
  })
  .map(createPalette);

function assertContrast(listPairs, minimum) {
  fc.assert(
    fc.property(palettes, palette => {
      for (const [text, surface] of listPairs(palette)) {
        expect(getContrast(text, surface)).toBeGreaterThanOrEqual(minimum);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
}

test('text has 4.5:1 on every surface for any accent', () => {
  assertContrast(
    palette =>
      ['foreground', 'muted', 'primary', 'danger'].flatMap(text =>
        ['background', 'card', 'control', 'primarySoft'].map(surface => [
          palette[text],
          palette[surface],
        ]),
      ),
    4.5,
  );
});

test('text on a primary button has 4.5:1 for any accent', () => {
  assertContrast(palette => [[palette.onPrimary, palette.primary]], 4.5);
});

test('status text has 4.5:1 on its own tint', () => {
  assertContrast(
    palette =>
      ['success', 'warning', 'danger'].map(name => [
        palette[name],
        palette[`${name}Soft`],
      ]),
    4.5,
  );
});

test('the icon of a tonal button has 3:1 for any accent', () => {
  assertContrast(palette => [[palette.primary, palette.primaryTonal]], 3);
});

test.each(Object.entries(TINT_COLORS))(
  'white initials have 4.5:1 on the %s avatar',
  (_name, color) => {
    expect(getContrast('#FFFFFF', color)).toBeGreaterThanOrEqual(4.5);
  },
);
