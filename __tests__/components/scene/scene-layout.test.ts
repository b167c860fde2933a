import * as fc from 'fast-check';

import { getSceneLayout } from '@/components/scene/scene-layout';
import type { Scene } from '@/services/api/types';

import { createScene, createSceneHeroes, heroes } from './scene-fixtures';
import vocabulary from '../../../server/internal/scene/vocabulary.json';

const SQUARE = { width: 400, height: 400 };
const TOLERANCE = 0.001;
const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

const sceneArbitrary = fc
  .record({
    framing: fc.constantFrom(...vocabulary.framings),
    heroes: fc
      .array(fc.constantFrom(...vocabulary.poses), { maxLength: 6 })
      .map((poses) => poses.map((pose, heroIndex) => ({ heroIndex, pose, mood: 'happy' }))),
    companion: fc.constantFrom(
      undefined,
      ...Object.values(vocabulary.locations).map(({ companion }) => ({
        id: companion,
        expression: 'happy',
      })),
    ),
    prop: fc.constantFrom(undefined, ...vocabulary.props),
  })
  .map(createScene);
const viewportArbitrary = fc.record({
  width: fc.integer({ min: 90, max: 1200 }),
  height: fc.integer({ min: 90, max: 1200 }),
});

function getLayers(overrides: Partial<Scene>, kind: string) {
  return getSceneLayout(createScene(overrides), heroes, SQUARE).layers.filter(
    (layer) => layer.kind === kind,
  );
}

describe('getSceneLayout', () => {
  it('keeps every hero below the top inset', () => {
    const insets = { top: 100, bottom: 20 };
    fc.assert(
      fc.property(sceneArbitrary, (scene) => {
        const { layers } = getSceneLayout(scene, heroes, { width: 390, height: 250 }, insets);

        const heroTops = layers.filter(({ kind }) => kind === 'hero').map(({ box }) => box.y);
        expect(Math.min(...heroTops)).toBeGreaterThan(insets.top - TOLERANCE);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('covers any viewport with the backdrop', () => {
    fc.assert(
      fc.property(sceneArbitrary, viewportArbitrary, (scene, viewport) => {
        const { x, y, width, height } = getSceneLayout(scene, heroes, viewport).backdropBox;

        const largestGap = Math.max(x, y, viewport.width - x - width, viewport.height - y - height);
        expect(largestGap).toBeLessThan(TOLERANCE);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps the middle 70% of every layer inside any viewport', () => {
    fc.assert(
      fc.property(sceneArbitrary, viewportArbitrary, (scene, viewport) => {
        const croppedLayers = getSceneLayout(scene, heroes, viewport).layers.filter(
          ({ box }) => box.x + box.width * 0.15 < 0 || box.x + box.width * 0.85 > viewport.width,
        );

        expect(croppedLayers).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps every hero between the top and the bottom of any viewport', () => {
    fc.assert(
      fc.property(sceneArbitrary, viewportArbitrary, (scene, viewport) => {
        const croppedHeroes = getSceneLayout(scene, heroes, viewport).layers.filter(
          ({ kind, box }) => kind === 'hero' && (box.y < 0 || box.y + box.height > viewport.height),
        );

        expect(croppedHeroes).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([
    [6, 6],
    [7, 6],
  ])('given %i heroes shows %i', (heroCount, expectedCount) => {
    expect(getLayers({ heroes: createSceneHeroes(heroCount) }, 'hero')).toHaveLength(expectedCount);
  });

  it('draws the hero larger in close framing', () => {
    const [wideHero] = getLayers({ framing: 'wide' }, 'hero');
    const [closeHero] = getLayers({ framing: 'close' }, 'hero');

    expect(closeHero!.box.height).toBeGreaterThan(wideHero!.box.height);
  });

  it('raises the prop off the ground when a hero holds it', () => {
    const [groundProp] = getLayers({ prop: 'apple' }, 'prop');
    const [heldProp] = getLayers({ prop: 'apple', heroes: createSceneHeroes(1, 'hold') }, 'prop');

    expect(heldProp!.box.y + heldProp!.box.height).toBeLessThan(groundProp!.box.y);
  });

  it('draws one prop when several heroes have the hold pose', () => {
    expect(getLayers({ prop: 'apple', heroes: createSceneHeroes(3, 'hold') }, 'prop')).toHaveLength(
      1,
    );
  });

  it.each([
    ['ocean', true],
    ['space', true],
    ['forest', false],
  ])('in %s sets hasHelmet to %s', (location, hasHelmet) => {
    expect(getLayers({ location }, 'hero')).toMatchObject([{ figure: { hasHelmet } }]);
  });

  it('uses the happy companion for an unknown expression', () => {
    expect(
      getLayers({ companion: { id: 'fox', expression: 'unknown' } }, 'companion'),
    ).toMatchObject([{ imageName: 'fox-happy' }]);
  });

  it.each([
    ['companion', { companion: { id: 'unknown', expression: 'happy' } }],
    ['prop', { prop: 'unknown' }],
    ['hero', { heroes: [{ heroIndex: 99, pose: 'stand', mood: 'happy' }] }],
  ])('omits an unknown %s', (kind, overrides) => {
    expect(getLayers(overrides, kind)).toEqual([]);
  });
});
