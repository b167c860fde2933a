import { darkPalette, fixedColors, lightPalette } from '@/constants/theme';

const parseChannels = (hex) =>
  hex
    .slice(1)
    .match(/../g)
    .map((pair) => parseInt(pair, 16) / 255);

/** Composites `layers` from bottom to top. */
function flattenColors(layers) {
  return layers
    .map(parseChannels)
    .reduce((below, [red, green, blue, alpha = 1]) =>
      [red, green, blue].map((channel, index) => channel * alpha + below[index] * (1 - alpha)),
    );
}

function getLuminance(layers) {
  const [red, green, blue] = flattenColors(layers).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(color, groundLayers) {
  const luminances = [getLuminance([color]), getLuminance(groundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['dark', darkPalette],
  ['light', lightPalette],
])('%s palette', (_, palette) => {
  const bases = [...palette.background, palette.raisedSurface, palette.page, palette.tabBar];
  const grounds = bases.flatMap((base) => [
    [base],
    [base, palette.surface],
    [base, palette.selectedFill],
  ]);
  const getLowestContrast = (color, colorGrounds = grounds) =>
    Math.min(...colorGrounds.map((ground) => getContrast(color, ground)));

  it.each(['text', 'mutedText', 'accent', 'danger', 'success', 'pageText'])(
    '%s has 4.5:1 on every ground',
    (name) => {
      expect(getLowestContrast(palette[name])).toBeGreaterThanOrEqual(4.5);
    },
  );

  it('inputBorder has 3:1 on every base', () => {
    expect(
      getLowestContrast(
        palette.inputBorder,
        bases.map((base) => [base]),
      ),
    ).toBeGreaterThanOrEqual(3);
  });
});

it.each(fixedColors.primaryButton)('the primary button’s text has 4.5:1 on %s', (ground) => {
  expect(getContrast(fixedColors.onPrimaryButton, [ground])).toBeGreaterThanOrEqual(4.5);
});

it('text on the scrim has 4.5:1 over white art', () => {
  expect(getContrast(fixedColors.onScrim, ['#FFFFFF', fixedColors.scrim])).toBeGreaterThanOrEqual(
    4.5,
  );
});
