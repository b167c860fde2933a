import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { sleepTimerOptions } from '@/components/narration/narration-options';
import { SleepTimerSheet } from '@/components/narration/sleep-timer-sheet';
import { VoiceSheet } from '@/components/narration/voice-sheet';
import { sharePictureBook } from '@/components/pdf/picture-book';
import { ContentFlagSheet } from '@/components/reader/content-flag-sheet';
import { HandToChildSheet } from '@/components/reader/hand-to-child-sheet';
import { RenameSheet } from '@/components/reader/rename-sheet';
import { IconButton } from '@/components/ui/icon-button';
import type { ListRowProps } from '@/components/ui/list-row';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { getOptionLabel } from '@/constants/story-options';
import { fixedColors, radii } from '@/constants/theme';
import type { Story } from '@/services/api/types';
import { queueEdit } from '@/services/sync/edit-queue';
import { useIsOnline } from '@/store/connectivity-store';
import { showDialog } from '@/store/dialog-store';
import { usePlayerStore } from '@/store/player-store';

type SheetName = 'menu' | 'voice' | 'sleepTimer' | 'handToChild' | 'rename' | 'contentFlag';

async function shareWithRetry(story: Story): Promise<void> {
  try {
    await sharePictureBook(story);
  } catch {
    const actionId = await showDialog({
      title: 'We couldn’t make the book',
      message: 'The PDF wasn’t created. Check that your device has free space.',
      actions: [{ id: 'retry', label: 'Retry' }],
    });
    if (actionId) await shareWithRetry(story);
  }
}

async function confirmDeletion(story: Story): Promise<boolean> {
  const attachments = story.mode === 'counselor' ? 'audio and report' : 'audio';
  const actionId = await showDialog({
    title: 'Delete this story?',
    message: `“${story.title}” and its ${attachments} will be gone for good.`,
    actions: [{ id: 'delete', label: 'Delete story', variant: 'danger' }],
  });
  return actionId !== null;
}

/** The "More" button with its menu and the sheets that the menu opens. */
export function StoryMenu({ story, onCircleTime }: { story: Story; onCircleTime: () => void }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const sleepMinuteCount = usePlayerStore(({ sleepTimer }) => sleepTimer?.minuteCount ?? 0);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const sharing = useMutation({ mutationFn: shareWithRetry });
  const closeSheet = () => setOpenSheet(null);

  async function deleteStory() {
    if (!(await confirmDeletion(story))) return;
    navigation.goBack();
    await queueEdit({ type: 'deleteStory', id: story.id });
  }

  const items: ListRowProps[] = [
    { icon: 'share-outline', label: 'Share as a book', onPress: () => sharing.mutate(story) },
    { icon: 'expand', label: 'Circle-time view', onPress: onCircleTime },
    {
      icon: 'lock-closed-outline',
      label: 'Hand to child',
      onPress: () => setOpenSheet('handToChild'),
    },
    { icon: 'mic-outline', label: 'Narration voice', onPress: () => setOpenSheet('voice') },
    {
      icon: 'moon-outline',
      label: 'Sleep timer',
      description: sleepMinuteCount
        ? getOptionLabel(sleepTimerOptions, sleepMinuteCount)
        : undefined,
      onPress: () => setOpenSheet('sleepTimer'),
    },
    { icon: 'pencil-outline', label: 'Rename', onPress: () => setOpenSheet('rename') },
    {
      icon: 'flag-outline',
      label: 'Report this story',
      description: isOnline ? undefined : 'Needs a connection',
      isDisabled: !isOnline,
      onPress: () => setOpenSheet('contentFlag'),
    },
    { icon: 'trash-outline', label: 'Delete', isDestructive: true, onPress: deleteStory },
  ];

  return (
    <>
      {sharing.isPending ? (
        <View style={styles.progress}>
          <ActivityIndicator
            accessible
            accessibilityLabel="Making your book"
            color={fixedColors.onScrim}
          />
        </View>
      ) : (
        <IconButton
          variant="overlay"
          icon="ellipsis-horizontal"
          label="More"
          onPress={() => setOpenSheet('menu')}
        />
      )}
      {openSheet === 'menu' && <MenuSheet title="This story" items={items} onClose={closeSheet} />}
      {openSheet === 'voice' && <VoiceSheet onClose={closeSheet} />}
      {openSheet === 'sleepTimer' && <SleepTimerSheet onClose={closeSheet} />}
      {openSheet === 'handToChild' && <HandToChildSheet storyId={story.id} onClose={closeSheet} />}
      {openSheet === 'rename' && <RenameSheet story={story} onClose={closeSheet} />}
      {openSheet === 'contentFlag' && <ContentFlagSheet storyId={story.id} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  progress: {
    width: 46,
    height: 46,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: fixedColors.scrim,
  },
});
