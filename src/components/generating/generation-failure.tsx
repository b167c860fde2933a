import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useCreateStory } from '@/hooks/use-create-story';
import type { FailureReason, StoryInput } from '@/services/api/types';
import { useIsOnline } from '@/store/connectivity-store';

const FAILURE_TEXTS: Record<FailureReason, { title: string; cause: string }> = {
  moderation: {
    title: 'Let’s try a different idea',
    cause: 'We couldn’t make a story from this one that’s right for children.',
  },
  timeout: { title: 'That took too long', cause: 'The story wasn’t ready after two minutes.' },
  writer_error: {
    title: 'We couldn’t finish this story',
    cause: 'Something went wrong on our side.',
  },
  cancelled: { title: 'This story was cancelled', cause: 'It stopped before it was finished.' },
};

export function GenerationFailure({ reason, input }: { reason: FailureReason; input: StoryInput }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { createStory, isCreating, error } = useCreateStory();
  const { title, cause } = FAILURE_TEXTS[reason];
  useAnnouncement(title);

  return (
    <Screen
      footer={
        <>
          <Notice kind="error" message={error?.message} />
          <Button
            icon="refresh"
            label="Retry"
            isDisabled={!isOnline}
            isLoading={isCreating}
            onPress={() => createStory(input)}
          />
          <Button variant="secondary" label="Change the idea" onPress={navigation.goBack} />
        </>
      }
    >
      <EmptyState
        image="error"
        imageSize={220}
        title={title}
        message={`${cause} It wasn’t counted.`}
      />
    </Screen>
  );
}
