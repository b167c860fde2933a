import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { PREPARING_MESSAGE } from '@/components/narration/narration-status';
import { PlayButton } from '@/components/narration/play-button';
import { getPageLabel, getPageScene } from '@/components/reader/reader-layout';
import { SceneView } from '@/components/scene/scene-view';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { useStory } from '@/hooks/use-story';
import { useTheme } from '@/hooks/use-theme';
import type { Story } from '@/services/api/types';
import { stopNarration } from '@/services/narration/player';
import { usePlayerStore, type PlayerState } from '@/store/player-store';
import { addDirectionMark } from '@/utils/text';

function getStatusText(story: Story, { status, pageNumber, sleepTimer }: PlayerState): string {
  if (status === 'preparing') return PREPARING_MESSAGE;
  if (status === 'failed') return 'Couldn’t play. Try again.';
  return `${getPageLabel(story, pageNumber)}${sleepTimer ? ' · Sleep timer on' : ''}`;
}

function NowPlaying({ story }: { story: Story }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  // The player's copy of the story does not follow a rename.
  const { title } = useStory(story.id).story ?? story;
  const pageNumber = usePlayerStore((state) => state.pageNumber);
  const statusText = usePlayerStore((state) => getStatusText(story, state));
  const scene = getPageScene(story, pageNumber);

  return (
    <View style={[styles.bar, { backgroundColor: colors.tabBar, borderColor: colors.cardBorder }]}>
      <Touchable
        aria-label={`Now playing: ${title}, ${statusText}`}
        onPress={() => navigation.navigate('Reader', { storyId: story.id })}
        style={styles.story}
      >
        <View aria-hidden>
          {scene && <SceneView scene={scene} heroes={story.heroes} style={styles.thumbnail} />}
        </View>
        <View style={styles.text}>
          <Text variant="control" numberOfLines={1}>
            {addDirectionMark(title)}
          </Text>
          <Text variant="tab" color="mutedText" numberOfLines={1}>
            {statusText}
          </Text>
        </View>
      </Touchable>
      <PlayButton story={story} pageNumber={pageNumber} size={sizes.touchTarget} />
      <IconButton variant="plain" icon="close" label="Stop narration" onPress={stopNarration} />
    </View>
  );
}

/** Shown above the tab bar while the player holds a story. */
export function MiniPlayer() {
  const story = usePlayerStore((state) => state.story);
  return story && <NowPlaying story={story} />;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.md,
  },
  story: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.sm },
  text: { flex: 1 },
});
