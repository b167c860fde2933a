import { getRemoteFile, sendRequest } from '@/services/api/client';
import type { Narration, VoiceList } from '@/services/api/types';

export const narrationApi = {
  createNarration: (storyId: string, voice: string) =>
    sendRequest<Narration>('POST', `/stories/${storyId}/audio`, { data: { voice } }),
  getNarration: (storyId: string, voice: string) =>
    sendRequest<Narration>('GET', `/stories/${storyId}/narration`, { params: { voice } }),
  getAudioFile: (storyId: string, voice: string) =>
    getRemoteFile(`/stories/${storyId}/audio?voice=${encodeURIComponent(voice)}`),
  listVoices: () => sendRequest<VoiceList>('GET', '/voices'),
  getPreviewFile: (voice: string) => getRemoteFile(`/voices/${encodeURIComponent(voice)}/preview`),
};
