import {TONES} from '../../src/components/theme/tones';
import {CLUB_COLORS} from '../../src/constants/clubs';
import {THEME_COLORS} from '../../src/constants/colors';

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_TOKENS = [
  'text',
  'text-muted',
  'accent-text',
  'secondary',
  'like',
  'premium',
  'danger',
];
const TOKEN_PAIRS = [
  ...TEXT_TOKENS.flatMap(foreground =>
    ['background', 'surface', 'surface-muted'].map(background => ({
      foreground,
      background,
    })),
  ),
  ...Object.values(TONES),
  {foreground: 'on-accent', background: 'accent'},
  {foreground: 'on-inverse', background: 'inverse'},
];

/** The WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(hex: string): number {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hex.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors: [string, string]): number {
  const luminances = colors.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

it.each(Object.entries(THEME_COLORS))(
  'gives every %s text pair a contrast ratio of 4.5',
  (_scheme, colors) => {
    const failingPairs = TOKEN_PAIRS.filter(
      ({foreground, background}) =>
        getContrastRatio(colors[foreground], colors[background]) <
        MIN_CONTRAST_RATIO,
    );

    expect(failingPairs).toEqual([]);
  },
);

it('gives every club badge a contrast ratio of 4.5', () => {
  const failingBadges = Object.values(CLUB_COLORS).filter(
    ({fill, letter}) => getContrastRatio(fill, letter) < MIN_CONTRAST_RATIO,
  );

  expect(failingBadges).toEqual([]);
});
