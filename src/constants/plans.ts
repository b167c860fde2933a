import type { PictogramName } from '@/constants/pictogram-images';
import type { Plan } from '@/services/api/types';

export const planDetails: Record<
  Plan,
  { name: string; pictogram: PictogramName; features: string[] }
> = {
  free: {
    name: 'Free',
    pictogram: 'open-book',
    features: [
      '3 stories a month, yours to keep',
      'The standard voice',
      '3 counselor themes and 3 skills',
    ],
  },
  pro: {
    name: 'Pro',
    pictogram: 'sparkles',
    features: ['Unlimited stories', 'Every narration voice'],
  },
  counselor_pro: {
    name: 'Counselor Pro',
    pictogram: 'seedling',
    features: ['Everything in Pro', 'All 60 themes and 42 coping skills', 'Parent reports as PDF'],
  },
};
