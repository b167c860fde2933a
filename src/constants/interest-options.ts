import type { PictogramName } from '@/constants/pictogram-images';

/** `value` is the noun phrase that stories use. */
export const interestOptions: { value: string; label: string; pictogram: PictogramName }[] = [
  { value: 'dinosaurs', label: 'Dinosaurs', pictogram: 'sauropod' },
  { value: 'space', label: 'Space', pictogram: 'rocket' },
  { value: 'the ocean', label: 'Ocean', pictogram: 'spouting-whale' },
  { value: 'trains', label: 'Trains', pictogram: 'locomotive' },
  { value: 'castles', label: 'Castles', pictogram: 'castle' },
  { value: 'farm animals', label: 'Farm', pictogram: 'cow-face' },
  { value: 'robots', label: 'Robots', pictogram: 'robot' },
  { value: 'music', label: 'Music', pictogram: 'guitar' },
  { value: 'sports', label: 'Sports', pictogram: 'soccer-ball' },
  { value: 'the forest', label: 'Forest', pictogram: 'evergreen-tree' },
  { value: 'the jungle', label: 'Jungle', pictogram: 'monkey-face' },
  { value: 'snow', label: 'Snow', pictogram: 'snowflake' },
];
