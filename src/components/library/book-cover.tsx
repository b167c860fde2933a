import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SceneView } from '@/components/scene/scene-view';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { fixedColors, radii, spacing } from '@/constants/theme';
import { useStory } from '@/hooks/use-story';
import { useTheme } from '@/hooks/use-theme';
import { useHasSavedAudio } from '@/services/narration/saved-audio';
import type { StorySummary } from '@/store/library-store';
import { formatRelativeDay } from '@/utils/dates';
import { getCoverScene, getHeroLabel } from '@/utils/stories';
import { addDirectionMark } from '@/utils/text';

export const COVER_ASPECT_RATIO = 0.82;

export const BookCover = memo(function BookCover({ summary }: { summary: StorySummary }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { story } = useStory(summary.id);
  const hasSavedAudio = useHasSavedAudio(summary.id);
  const coverScene = story && getCoverScene(story);
  const captionParts = [
    story && getHeroLabel(story),
    formatRelativeDay(summary.createdAt),
    hasSavedAudio && 'Audio saved',
  ].filter(Boolean);
  const label = [summary.title, ...captionParts, ...(summary.favorite ? ['favorite'] : [])].join(
    ', ',
  );

  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('Reader', { storyId: summary.id })}
      style={styles.book}
    >
      <View
        aria-hidden
        style={[
          styles.cover,
          { backgroundColor: colors.cardBorder, boxShadow: `0 4px 10px ${colors.shadow}` },
        ]}
      >
        {coverScene && (
          <SceneView scene={coverScene} heroes={story.heroes} style={StyleSheet.absoluteFill} />
        )}
        <LinearGradient
          colors={fixedColors.bookSpine}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.spine}
        />
        {summary.favorite && (
          <View style={styles.favorite}>
            <Icon name="heart" size={15} fixedColor={fixedColors.onScrim} />
          </View>
        )}
      </View>
      <Text variant="coverTitle" numberOfLines={3}>
        {addDirectionMark(summary.title)}
      </Text>
      <Text variant="caption" color="mutedText" numberOfLines={2}>
        {captionParts.join(' · ')}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  book: { gap: 2 },
  cover: {
    aspectRatio: COVER_ASPECT_RATIO,
    marginBottom: spacing.xs,
    overflow: 'hidden',
    borderRadius: spacing.xs,
    borderTopRightRadius: radii.sm,
    borderBottomRightRadius: radii.sm,
  },
  spine: { position: 'absolute', top: 0, bottom: 0, width: 12 },
  favorite: {
    position: 'absolute',
    top: 6,
    right: 6,
    padding: 5,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.scrim,
  },
});
