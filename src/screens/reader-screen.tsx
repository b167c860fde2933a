import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Book } from '@/components/reader/book';
import { ReaderPlaceholder } from '@/components/reader/reader-placeholder';
import { StoryMenu } from '@/components/reader/story-menu';
import { TopBar, TopBarButton } from '@/components/reader/top-bar';
import { IconButton } from '@/components/ui/icon-button';
import { useStory } from '@/hooks/use-story';
import type { ScreenProps } from '@/navigation/routes';
import type { Story } from '@/services/api/types';
import { queueEdit } from '@/services/sync/edit-queue';
import { useIsOnline } from '@/store/connectivity-store';

function CloseButton() {
  const navigation = useNavigation();
  return <IconButton variant="overlay" icon="close" label="Close" onPress={navigation.goBack} />;
}

function StoryActions({ story, onCircleTime }: { story: Story; onCircleTime: () => void }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { id, favorite } = story;

  return (
    <>
      {story.mode === 'counselor' && (
        <TopBarButton
          icon={isOnline ? 'document-text' : 'cloud-offline'}
          label="Parent Report"
          disabled={!isOnline}
          onPress={() => navigation.navigate('Report', { storyId: id })}
        />
      )}
      {story.joinInCue ? (
        <TopBarButton icon="expand" label="Circle time" onPress={onCircleTime} />
      ) : null}
      <IconButton
        variant="overlay"
        icon={favorite ? 'heart' : 'heart-outline'}
        label={favorite ? 'Remove from favorites' : 'Add to favorites'}
        onPress={() => queueEdit({ type: 'updateStory', id, patch: { favorite: !favorite } })}
      />
      <StoryMenu story={story} onCircleTime={onCircleTime} />
    </>
  );
}

function Reader({ story }: { story: Story }) {
  const [isCircleTime, setIsCircleTime] = useState(false);
  return (
    <Book story={story} isCircleTime={isCircleTime}>
      <TopBar leading={<CloseButton />}>
        {isCircleTime ? (
          <IconButton
            variant="overlay"
            icon="contract"
            label="Leave circle time"
            onPress={() => setIsCircleTime(false)}
          />
        ) : (
          <StoryActions story={story} onCircleTime={() => setIsCircleTime(true)} />
        )}
      </TopBar>
    </Book>
  );
}

export function ReaderScreen({ route }: ScreenProps<'Reader'>) {
  const { story, error, retry } = useStory(route.params.storyId);
  if (story) return <Reader key={story.id} story={story} />;
  return (
    <ReaderPlaceholder error={error} onRetry={retry}>
      <TopBar leading={<CloseButton />} />
    </ReaderPlaceholder>
  );
}
