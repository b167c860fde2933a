import type { Option } from '@/constants/story-options';

export const narrationRateOptions: Option<number>[] = [
  { value: 0.75, label: '0.75×', description: 'Slower' },
  { value: 1, label: '1×', description: 'Normal' },
  { value: 1.25, label: '1.25×', description: 'Faster' },
];

export const sleepTimerOptions: Option<number>[] = [
  { value: 0, label: 'Off', description: 'Plays to the end of the story' },
  { value: 1, label: '1 minute' },
  { value: 2, label: '2 minutes' },
  { value: 5, label: '5 minutes' },
  { value: 10, label: '10 minutes' },
];
