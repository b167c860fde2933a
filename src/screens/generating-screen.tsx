import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

import { GenerationFailure } from '@/components/generating/generation-failure';
import { GenerationProgress } from '@/components/generating/generation-progress';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useStoryProgress } from '@/hooks/use-story-progress';
import type { ScreenProps } from '@/navigation/routes';
import { storyApi } from '@/services/api/story-api';
import type { Story } from '@/services/api/types';
import { cacheStories } from '@/services/sync/story-cache';
import { requestSync } from '@/services/sync/sync';

function Generation({
  navigation,
  route: {
    params: { storyId, input },
  },
}: ScreenProps<'Generating'>) {
  const { story, pollError } = useStoryProgress(storyId);

  const openStory = useEffectEvent(async (readyStory: Story) => {
    // The Reader fetches the story itself if the device could not store it.
    await cacheStories([readyStory]).catch(() => undefined);
    const tabsRoute = navigation.getState().routes[0];
    navigation.reset({
      index: 1,
      routes: [
        { name: 'Tabs', key: tabsRoute?.key },
        { name: 'Reader', params: { storyId } },
      ],
    });
    void requestSync();
  });
  useEffect(() => {
    if (story?.status === 'ready') void openStory(story);
  }, [story]);

  const cancellation = useMutation({
    mutationFn: () => storyApi.cancelStory(storyId),
    // A story that finished first opens as usual.
    onSuccess: ({ status }) => status === 'failed' && navigation.goBack(),
  });
  const { mutate: cancelStory } = cancellation;
  const connectionError = pollError ?? cancellation.error;
  const hasFailed =
    story?.status === 'failed' && !cancellation.isPending && !cancellation.isSuccess;
  const doesBackCancel = !hasFailed && !connectionError;

  useFocusEffect(
    useCallback(() => {
      if (!doesBackCancel) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        cancelStory();
        return true;
      });
      return () => subscription.remove();
    }, [doesBackCancel, cancelStory]),
  );

  if (hasFailed)
    return <GenerationFailure reason={story.failureReason ?? 'writer_error'} input={input} />;
  return (
    <Screen
      footer={
        <>
          {connectionError && (
            <Notice
              kind="error"
              message="We’ve lost the connection and keep retrying. If the story finishes, it will be in your Library."
              action={{ label: 'Leave', onPress: navigation.goBack }}
            />
          )}
          <Button
            variant="secondary"
            label="Cancel"
            isLoading={cancellation.isPending}
            onPress={cancelStory}
          />
          <Text variant="caption" color="mutedText" isCentered>
            A cancelled story is never counted.
          </Text>
        </>
      }
    >
      <GenerationProgress story={story} />
    </Screen>
  );
}

export function GeneratingScreen(props: ScreenProps<'Generating'>) {
  // Retry gives this route a new story, which starts from fresh state.
  return <Generation key={props.route.params.storyId} {...props} />;
}
