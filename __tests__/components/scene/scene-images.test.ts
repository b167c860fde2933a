import { companionImages } from '@/components/scene/companion-images';
import { propImages } from '@/components/scene/prop-images';
import { getBackdropImage } from '@/components/scene/scene-images';

import { createScene } from './scene-fixtures';
import vocabulary from '../../../server/internal/scene/vocabulary.json';

// Jest resolves every image file to the same value, so distinct ids stand in for the backdrops.
jest.mock('@/components/scene/backdrop-images', () => ({
  backdropImages: { 'forest-1-day': 1, 'forest-1-night': 2, 'ocean-1-day': 3, 'ocean-2-day': 4 },
}));

describe('getBackdropImage', () => {
  it.each([
    ['the requested backdrop', { location: 'ocean', backdrop: 2 }, 4],
    ["the location's first for an unknown backdrop", { location: 'ocean', backdrop: 9 }, 3],
    ['the forest for an unknown location', { location: 'unknown', timeOfDay: 'night' }, 2],
    ['daylight for an unknown time of day', { location: 'ocean', timeOfDay: 'unknown' }, 3],
  ])('returns %s', (_, overrides, expected) => {
    expect(getBackdropImage(createScene(overrides))).toBe(expected);
  });
});

describe('the bundled images', () => {
  it("include each of the server's props", () => {
    expect(Object.keys(propImages).sort()).toEqual([...vocabulary.props].sort());
  });

  it("include each of the server's companions in each expression", () => {
    const expectedNames = Object.values(vocabulary.locations).flatMap(({ companion }) =>
      vocabulary.companionExpressions.map((expression) => `${companion}-${expression}`),
    );

    expect(Object.keys(companionImages).sort()).toEqual(expectedNames.sort());
  });
});
