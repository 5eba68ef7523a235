import { themeColors } from '../tokens';

function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textColorsByBackground = {
  background: ['foreground', 'muted', 'accentText', 'danger'],
  surface: ['foreground', 'muted', 'accentText', 'danger', 'warning', 'success'],
  inset: ['foreground', 'muted', 'danger'],
  border: ['muted'],
  accent: ['onAccent'],
  selected: ['onSelected'],
  dangerSoft: ['danger'],
  warningSoft: ['warning'],
  successSoft: ['success'],
  infoSoft: ['info'],
  bannerInset: ['onBannerMuted', 'onBannerAccent', 'onBannerWarning', 'onBannerSuccess'],
  slateFill: ['onBannerMuted', 'onBannerWarning'],
  triageA: ['onAccent'],
  triageB: ['banner'],
  triageC: ['banner'],
  triageD: ['onAccent'],
};

it.each(['light', 'dark'])(
  'every text color of the %s theme has a contrast of 4.5',
  (themeName) => {
    const colors = themeColors[themeName];
    const illegiblePairs = Object.entries(textColorsByBackground).flatMap(([background, texts]) =>
      texts
        .filter((text) => computeContrast(colors[text], colors[background]) < 4.5)
        .map((text) => `${text} on ${background}`),
    );
    expect(illegiblePairs).toEqual([]);
  },
);
