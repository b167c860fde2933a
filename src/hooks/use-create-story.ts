import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { convertToApiError, type ApiError } from '@/services/api/api-error';
import { storyApi } from '@/services/api/story-api';
import type { Story, StoryInput } from '@/services/api/types';
import { updateUser } from '@/services/session';
import { requestSync } from '@/services/sync/sync';
import { useAccountStore } from '@/store/account-store';
import { showDialog } from '@/store/dialog-store';
import { useEditQueueStore } from '@/store/edit-queue-store';

/** Resolves to false when the user declines to have a language model write. */
async function confirmLlmNotice(): Promise<boolean> {
  const { user } = useAccountStore.getState();
  if (user?.storyWriter !== 'llm' || user.hasAcceptedLlmNotice) return true;
  const actionId = await showDialog({
    title: 'An AI writes your stories',
    message:
      'To write one, Fablelamp sends its AI first names, age, pronouns, interests, favorite things, topics to leave out and what you type about the moment. Last names, student labels and your email are never sent. Read each story before you share it.',
    actions: [{ id: 'accept', label: 'Continue' }],
    cancelLabel: 'Not now',
  });
  if (actionId) await updateUser({ hasAcceptedLlmNotice: true });
  return actionId !== null;
}

/** Starts a story and opens Generating, the Paywall or the safety screen. Any other failure is in `error`. */
export function useCreateStory() {
  const navigation = useNavigation();
  // A retry of the same input reuses its key, so that a lost reply cannot cost a second story.
  const pendingRequest = useRef<{ serializedInput: string; idempotencyKey: string }>(null);

  async function startStory(input: StoryInput): Promise<Story | null> {
    const serializedInput = JSON.stringify(input);
    if (pendingRequest.current?.serializedInput !== serializedInput) {
      pendingRequest.current = { serializedInput, idempotencyKey: randomUUID() };
    }
    const { idempotencyKey } = pendingRequest.current;
    if (!(await confirmLlmNotice())) return null;
    // The hero's profile may still wait in the queue.
    if (useEditQueueStore.getState().queuedEdits.length > 0) await requestSync();
    return storyApi.createStory(input, idempotencyKey);
  }

  const mutation = useMutation({
    async mutationFn(input: StoryInput): Promise<ApiError | null> {
      try {
        const story = await startStory(input);
        pendingRequest.current = null;
        if (story) navigation.navigate('Generating', { storyId: story.id, input });
        return null;
      } catch (cause) {
        const error = convertToApiError(cause);
        if (error.code === 'quota_exceeded') navigation.navigate('Paywall', { reason: 'stories' });
        else if (error.code === 'plan_required')
          navigation.navigate('Paywall', { reason: 'catalog' });
        else if (error.code === 'safety_concern') navigation.navigate('Safety');
        else return error;
        return null;
      }
    },
  });

  return {
    /** Resolves to the error that the caller should show, or to null. */
    createStory: mutation.mutateAsync,
    isCreating: mutation.isPending,
    error: mutation.data ?? null,
  };
}
