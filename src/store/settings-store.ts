import { z } from 'zod';

import { createPersistedStore } from '@/store/persisted-store';

const settingsSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  /** Multiplies the system's text size. */
  textScale: z.number().min(1).max(2),
  /** Multiplies `textScale` on a story's pages. */
  storyTextScale: z.number().positive(),
  reducedMotion: z.enum(['system', 'on', 'off']),
  narrationVoice: z.string(),
  narrationRate: z.number().positive(),
  /** Kept for a magic link that starts the app cold. */
  signInRole: z.enum(['parent', 'provider', 'counselor']),
});

export type Settings = z.infer<typeof settingsSchema>;

export const useSettingsStore = createPersistedStore<Settings>({
  name: 'settings',
  scope: 'device',
  schema: settingsSchema,
  initialState: {
    appearance: 'system',
    textScale: 1,
    storyTextScale: 1,
    reducedMotion: 'system',
    narrationVoice: 'standard',
    narrationRate: 1,
    signInRole: 'parent',
  },
});
