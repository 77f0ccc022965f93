import { THEMES } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const TONES = ['primary', 'ok', 'warning', 'alarm', 'info', 'neutral'];
const TEXT_PAIRS = [
  ...['onSurface', 'onSurfaceVariant', ...TONES].flatMap(foreground =>
    ['background', 'surface', 'surfaceVariant'].map(background => [foreground, background]),
  ),
  ...TONES.map(tone => [tone, `${tone}Container`]),
  ['onPrimary', 'primary'],
  ['onInverseSurface', 'inverseSurface'],
  ['onGradient', 'gradientAlarmInset'],
];

/** Relative luminance as defined by WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground, background) {
  const luminances = [foreground, background].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(THEMES))('$colorScheme theme', ({ colors, gradients }) => {
  it.each(TEXT_PAIRS)('has WCAG AA contrast for %s on %s', (foreground, background) => {
    const ratio = getContrastRatio(colors[foreground], colors[background]);

    expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(Object.values(gradients).flat())('has WCAG AA contrast on gradient stop %s', stop => {
    expect(getContrastRatio(colors.onGradient, stop)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
