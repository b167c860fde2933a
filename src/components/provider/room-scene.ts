import { coverHero, dayScene } from '@/constants/sample-scenes';
import type { Appearance, Scene, StoryHero } from '@/services/api/types';

const POSES = ['stand', 'cheer', 'stand', 'wave'];

function createFigure(changes: Partial<Appearance>): StoryHero {
  return { ...coverHero, appearance: { ...coverHero.appearance!, ...changes } };
}

/** Made-up children, for a room that has no profiles. */
export const sampleRoomHeroes = [
  createFigure({
    skinTone: 'peach',
    hairStyle: 'tousled',
    hairColor: 'red',
    clothingColor: 'teal',
    glasses: true,
  }),
  createFigure({ skinTone: 'sand', hairStyle: 'bob', clothingColor: 'pink' }),
  coverHero,
  createFigure({ skinTone: 'deep_brown', hairStyle: 'coils', clothingColor: 'blue' }),
];

/** Starts further down the list each day, so that every child gets into the picture. */
export function rotateByDay<Member>(members: Member[], dayOfYear: number): Member[] {
  const startIndex = members.length > POSES.length ? dayOfYear % members.length : 0;
  return [...members.slice(startIndex), ...members.slice(0, startIndex)];
}

/** Draws the first four of whichever heroes it is given. */
export const roomScene: Scene = {
  ...dayScene,
  companion: undefined,
  heroes: POSES.map((pose, heroIndex) => ({ heroIndex, pose, mood: 'happy' })),
  description: 'Children stand together in a sunny clearing.',
};
