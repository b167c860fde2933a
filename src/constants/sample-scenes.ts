import type { Scene, StoryHero } from '@/services/api/types';

/** The figure on screens that have no child to draw yet. */
export const coverHero: StoryHero = {
  name: '',
  age: 5,
  appearance: {
    skinTone: 'bronze',
    hairStyle: 'puffs',
    hairColor: 'black',
    clothingColor: 'yellow',
    glasses: false,
    hearingAid: false,
    wheelchair: false,
  },
};

export const nightScene: Scene = {
  location: 'dinosaurs',
  backdrop: 1,
  timeOfDay: 'night',
  framing: 'wide',
  heroes: [{ heroIndex: 0, pose: 'hold', mood: 'happy' }],
  companion: { id: 'dinosaur', expression: 'happy' },
  prop: 'lantern',
  description: 'A child with a lantern meets a friendly dinosaur at night.',
};

export const dayScene: Scene = {
  location: 'forest',
  backdrop: 1,
  timeOfDay: 'day',
  framing: 'wide',
  heroes: [{ heroIndex: 0, pose: 'wave', mood: 'happy' }],
  companion: { id: 'fox', expression: 'happy' },
  description: 'A child waves to a fox in a sunny clearing.',
};

export const calmScene: Scene = {
  ...dayScene,
  heroes: [{ heroIndex: 0, pose: 'breathe', mood: 'calm' }],
  companion: { id: 'fox', expression: 'sleepy' },
  description: 'A child and a fox breathe slowly in a sunny clearing.',
};
