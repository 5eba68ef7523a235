const { createCssVariables, tailwindColors } = require('../theme/css-variables');
const { cardRadius, fontSizes } = require('../theme/tokens');

function addThemeVariables({ addBase }) {
  addBase({
    ':root, [data-paper]': { colorScheme: 'light', ...createCssVariables('light') },
    // Paper is always light.
    '@media screen': {
      ':root[data-theme="dark"]': { colorScheme: 'dark', ...createCssVariables('dark') },
    },
  });
}

module.exports = {
  content: { relative: true, files: ['./index.html', './src/**/*.{ts,tsx}'] },
  darkMode: ['selector', '[data-theme="dark"]'],
  theme: {
    colors: { ...tailwindColors, current: 'currentColor' },
    fontSize: fontSizes,
    extend: {
      borderColor: { DEFAULT: 'rgb(var(--border))' },
      borderRadius: { card: `${cardRadius}px` },
      fontFamily: { sans: ['Inter Variable', 'system-ui', 'sans-serif'] },
    },
  },
  plugins: [addThemeVariables],
};
