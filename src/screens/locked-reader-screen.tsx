import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import { Book } from '@/components/reader/book';
import { ReaderPlaceholder } from '@/components/reader/reader-placeholder';
import { TopBar, TopBarButton } from '@/components/reader/top-bar';
import { UnlockSheet } from '@/components/reader/unlock-sheet';
import { useStory } from '@/hooks/use-story';
import type { ScreenProps } from '@/navigation/routes';

/** "Hand to child": the navigator's only screen until the PIN is entered. */
export function LockedReaderScreen({ route }: ScreenProps<'LockedReader'>) {
  const { story, error, retry } = useStory(route.params.storyId);
  const [isUnlockOpen, setIsUnlockOpen] = useState(false);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);

  const topBar = (
    <TopBar>
      <TopBarButton icon="lock-closed" label="Unlock" onPress={() => setIsUnlockOpen(true)} />
    </TopBar>
  );

  return (
    <>
      {story ? (
        <Book story={story} isLocked>
          {topBar}
        </Book>
      ) : (
        <ReaderPlaceholder error={error} onRetry={retry}>
          {topBar}
        </ReaderPlaceholder>
      )}
      {isUnlockOpen && <UnlockSheet onClose={() => setIsUnlockOpen(false)} />}
    </>
  );
}
