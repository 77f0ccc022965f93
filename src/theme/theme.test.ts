import { BRAND_COLORS } from './brand';
import { THEMES } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const TONES = ['primary', 'ok', 'warning', 'alarm', 'info', 'neutral'];
const TEXT_PAIRS = [
  ...['onSurface', 'onSurfaceVariant', ...TONES].flatMap(foreground =>
    ['background', 'surface', 'surfaceVariant'].map(background => [foreground, background]),
  ),
  ...TONES.flatMap(tone =>
    [tone, 'onSurface', 'onSurfaceVariant'].map(foreground => [foreground, `${tone}Container`]),
  ),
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

it.each([THEMES.light.colors.onGradient, BRAND_COLORS.secondaryText])(
  'has WCAG AA contrast for %s on the brand background',
  foreground => {
    const ratio = getContrastRatio(foreground, BRAND_COLORS.background);

    expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);

it('has WCAG AA contrast on the black scrim over a white camera image', () => {
  const { onSurface, scrim } = THEMES.dark.colors;
  const channel = (255 - parseInt(scrim.slice(7), 16)).toString(16).padStart(2, '0');

  const ratio = getContrastRatio(onSurface, `#${channel.repeat(3)}`);

  expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
