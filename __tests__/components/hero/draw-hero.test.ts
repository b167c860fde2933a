import { parse } from 'react-native-svg';

import {
  clothingColors,
  defaultAppearance,
  hairColors,
  hairStyles,
  skinTones,
} from '@/components/hero/appearance-options';
import { parseMood } from '@/components/hero/draw-face';
import { createFigureSvg } from '@/components/hero/draw-hero';
import { getHeroLook } from '@/components/hero/hero-look';
import { parsePose } from '@/components/hero/hero-poses';
import type { Appearance } from '@/services/api/types';

import vocabulary from '../../../server/internal/scene/vocabulary.json';

function drawHero(
  appearance: Partial<Appearance>,
  { pose = 'stand', mood = 'happy', age = 5 } = {},
) {
  const look = getHeroLook({ age, appearance: { ...defaultAppearance, ...appearance } });
  return createFigureSvg({ look, pose: parsePose(pose), mood: parseMood(mood), hasHelmet: true });
}

const everyDrawing = hairStyles.flatMap(({ id }, index) =>
  vocabulary.poses.map((pose) =>
    drawHero(
      { hairStyle: id, glasses: true, hearingAid: true, wheelchair: index % 3 === 0 },
      { pose, age: index % 2 ? 5 : 10 },
    ),
  ),
);

describe('createFigureSvg', () => {
  it("draws each of the server's poses differently", () => {
    const drawings = vocabulary.poses.map((pose) => drawHero({}, { pose }));

    expect(new Set(drawings).size).toBe(vocabulary.poses.length);
  });

  it("draws each of the server's moods differently", () => {
    const drawings = vocabulary.moods.map((mood) => drawHero({}, { mood }));

    expect(new Set(drawings).size).toBe(vocabulary.moods.length);
  });

  it.each([
    ['skinTone', skinTones],
    ['hairStyle', hairStyles],
    ['hairColor', hairColors],
    ['clothingColor', clothingColors],
  ])('draws each %s differently', (field, options) => {
    const drawings = options.map(({ id }) => drawHero({ [field]: id }));

    expect(new Set(drawings).size).toBe(options.length);
  });

  it.each(['glasses', 'hearingAid', 'wheelchair'])('draws the %s in every pose', (field) => {
    const unchangedPoses = vocabulary.poses.filter(
      (pose) => drawHero({ [field]: true }, { pose }) === drawHero({}, { pose }),
    );

    expect(unchangedPoses).toEqual([]);
  });

  it.each(['unknown', 'constructor'])(
    'draws the pose and mood "%s" as standing and happy',
    (id) => {
      expect(drawHero({}, { pose: id, mood: id })).toBe(drawHero({}));
    },
  );

  it('uses only basic shapes, which every renderer supports', () => {
    const tagNames = new Set(everyDrawing.join('').match(/(?<=<)\w+/g));

    expect([...tagNames].sort()).toEqual(['circle', 'ellipse', 'g', 'path', 'rect', 'svg']);
  });

  it('declares no element id that could collide in one HTML document', () => {
    expect(everyDrawing.filter((svg) => svg.includes(' id='))).toEqual([]);
  });

  it('produces markup that react-native-svg parses', () => {
    expect(everyDrawing.filter((svg) => parse(svg) === null)).toEqual([]);
  });
});
