/** Each token reads a variable that ThemeProvider sets at the root. */
const mapToVariables = (prefix, names) =>
  Object.fromEntries(names.map(name => [name, `var(--${prefix}-${name})`]));

const TEXT_SIZES = ['display', 'heading', 'body', 'label', 'caption', 'tag'];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors: mapToVariables('color', [
        'background',
        'card',
        'control',
        'outline',
        'foreground',
        'muted',
        'primary',
        'primary-soft',
        'primary-tonal',
        'on-primary',
        'success',
        'success-soft',
        'warning',
        'warning-soft',
        'danger',
        'danger-soft',
      ]),
      borderRadius: mapToVariables('radius', [
        'card',
        'control',
        'pill',
        'tag',
      ]),
      minHeight: mapToVariables('height', ['row', 'action']),
      padding: mapToVariables('padding', ['row']),
      fontSize: Object.fromEntries(
        TEXT_SIZES.map(name => [
          name,
          [`var(--text-${name})`, `var(--leading-${name})`],
        ]),
      ),
    },
  },
};
