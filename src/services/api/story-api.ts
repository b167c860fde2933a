import { sendRequest } from '@/services/api/client';
import type {
  ContentFlagInput,
  operations,
  SettingMatch,
  Story,
  StoryChanges,
  StoryInput,
  StoryList,
  StoryPatch,
} from '@/services/api/types';

export type StoryQuery = operations['listStories']['parameters']['query'];

const CHANGES_PAGE_SIZE = 200;

export const storyApi = {
  createStory: (data: StoryInput, idempotencyKey: string) =>
    sendRequest<Story>('POST', '/stories', {
      data,
      headers: { 'Idempotency-Key': idempotencyKey },
    }),
  getStory: (id: string) => sendRequest<Story>('GET', `/stories/${id}`),
  listStories: (params: StoryQuery) => sendRequest<StoryList>('GET', '/stories', { params }),
  listStoryChanges: (cursor?: string) =>
    sendRequest<StoryChanges>('GET', '/stories/changes', {
      params: { cursor, limit: CHANGES_PAGE_SIZE },
    }),
  updateStory: (id: string, data: StoryPatch) =>
    sendRequest<Story>('PATCH', `/stories/${id}`, { data }),
  deleteStory: (id: string) => sendRequest('DELETE', `/stories/${id}`),
  cancelStory: (id: string) => sendRequest<Story>('POST', `/stories/${id}/cancel`),
  flagStory: (id: string, data: ContentFlagInput) =>
    sendRequest('POST', `/stories/${id}/flag`, { data }),
  matchSetting: (setting: string) =>
    sendRequest<SettingMatch>('POST', '/stories/match', { data: { setting } }),
};
