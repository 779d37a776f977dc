import {artworkPalettes} from './artworkPalettes';
import {colors, gradients} from './colors';
import {envelopeColors} from './envelopeColors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_OUTLINE_CONTRAST = 3;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

const TEXT_COLOR_NAMES = [
  'text',
  'textSecondary',
  'accent',
  'highlight',
  'error',
] as const;

// dimHorizon is the brightest part of the sky behind a full screen of text.
const BACKGROUNDS = [
  ...gradients.background,
  ...gradients.sheet,
  ...Object.values(artworkPalettes).map(palette => palette.dimHorizon),
  colors.tabBar,
  colors.elevated,
];

/** Returns [red, green, blue, alpha] for #RRGGBB or rgba(). */
function parseColor(color: string) {
  return color.startsWith('#')
    ? [1, 3, 5]
        .map(offset => parseInt(color.slice(offset, offset + 2), 16))
        .concat(1)
    : color.slice('rgba('.length, -1).split(',').map(Number);
}

/** `layers` runs from the opaque bottom to the top. */
function compositeLayers(layers: string[]) {
  return layers
    .map(parseColor)
    .reduce(
      (lower, upper) =>
        lower.map(
          (channel, index) => channel + (upper[index] - channel) * upper[3],
        ),
      [0, 0, 0],
    );
}

/** The relative luminance of WCAG 2. */
function getLuminance(layers: string[]) {
  return compositeLayers(layers)
    .map(channel => channel / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    )
    .reduce((sum, value, index) => sum + value * LUMINANCE_WEIGHTS[index], 0);
}

function getContrast(color: string, layers: string[]) {
  const luminances = [getLuminance([...layers, color]), getLuminance(layers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function getMinContrast(color: string, fills: string[]) {
  return Math.min(
    ...BACKGROUNDS.map(background =>
      getContrast(color, [background, ...fills]),
    ),
  );
}

test('#767676 on white has the published contrast of 4.54', () => {
  expect(getContrast('#767676', ['#FFFFFF'])).toBeCloseTo(4.54);
});

describe.each(TEXT_COLOR_NAMES)('%s', colorName => {
  test('is legible on every background', () => {
    expect(getMinContrast(colors[colorName], [])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(['surface', 'inset', 'errorSurface'] as const)(
    'is legible on %s over every background',
    fillName => {
      expect(
        getMinContrast(colors[colorName], [colors[fillName]]),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});

test('text is legible on a control inside a card', () => {
  expect(
    getMinContrast(colors.text, [colors.surface, colors.control]),
  ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test.each([
  colors.primary,
  colors.accent,
  colors.highlight,
  envelopeColors.sheet,
])('textOnPrimary is legible on %s', fill => {
  expect(getContrast(colors.textOnPrimary, [fill])).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST,
  );
});

test('the outline of an input is visible on every background', () => {
  expect(getMinContrast(colors.outline, [])).toBeGreaterThanOrEqual(
    MIN_OUTLINE_CONTRAST,
  );
});
