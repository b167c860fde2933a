import { getRemoteFile, sendRequest } from '@/services/api/client';
import type { Narration, VoiceList } from '@/services/api/types';

export const narrationApi = {
  createNarration: (storyId: string, voice: string, startPageIndex: number) =>
    sendRequest<Narration>('POST', `/stories/${storyId}/audio`, {
      data: { voice, startPageIndex },
    }),
  waitForNarration: (storyId: string, voice: string) =>
    sendRequest<Narration>('GET', `/stories/${storyId}/narration`, {
      params: { voice, wait: true },
    }),
  waitForPageNarration: (storyId: string, voice: string, pageIndex: number) =>
    sendRequest<Narration>('GET', `/stories/${storyId}/narration/pages/${pageIndex}`, {
      params: { voice },
    }),
  getAudioFile: (storyId: string, voice: string) =>
    getRemoteFile(`/stories/${storyId}/audio?voice=${encodeURIComponent(voice)}`),
  getPageAudioFile: (storyId: string, voice: string, pageIndex: number) =>
    getRemoteFile(
      `/stories/${storyId}/audio/pages/${pageIndex}?voice=${encodeURIComponent(voice)}`,
    ),
  listVoices: () => sendRequest<VoiceList>('GET', '/voices'),
  getPreviewFile: (voice: string) => getRemoteFile(`/voices/${encodeURIComponent(voice)}/preview`),
};
