import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getThemeTitle } from '@/components/counselor/sessions';
import { getStoryDate } from '@/components/library/story-filters';
import { SceneView } from '@/components/scene/scene-view';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing } from '@/constants/theme';
import { findSkill } from '@/data/sel-catalog';
import { useLayout } from '@/hooks/use-layout';
import { useStory } from '@/hooks/use-story';
import { useTheme } from '@/hooks/use-theme';
import type { StorySummary } from '@/store/library-store';
import { formatRelativeDay } from '@/utils/dates';
import { getCoverScene } from '@/utils/stories';

const THUMBNAIL_SIZE = 64;

function Thumbnail({ storyId }: { storyId: string }) {
  const { colors } = useTheme();
  const { story } = useStory(storyId);
  const closeUp = useMemo(() => {
    const coverScene = story && getCoverScene(story);
    return coverScene && { ...coverScene, framing: 'close' };
  }, [story]);
  return (
    <View aria-hidden style={[styles.thumbnail, { backgroundColor: colors.cardBorder }]}>
      {story && closeUp && (
        <SceneView scene={closeUp} heroes={story.heroes} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

interface SessionCardProps {
  summary: StorySummary;
  /** For a list that has no theme headings. */
  showsTheme?: boolean;
  onOpenMenu: (summary: StorySummary) => void;
}

export const SessionCard = memo(function SessionCard({
  summary,
  showsTheme,
  onOpenMenu,
}: SessionCardProps) {
  const navigation = useNavigation();
  const { hasLargeText } = useLayout();
  const details = [
    formatRelativeDay(getStoryDate(summary)),
    showsTheme && getThemeTitle(summary.themeId),
    findSkill(summary.skillId)?.title,
  ].filter(Boolean);

  return (
    <Card isFlush style={styles.card}>
      <Touchable
        aria-label={[summary.title, ...details].join(', ')}
        onPress={() => navigation.navigate('Reader', { storyId: summary.id })}
        style={styles.story}
      >
        {!hasLargeText && <Thumbnail storyId={summary.id} />}
        <View style={styles.text}>
          <Text variant="coverTitle">{summary.title}</Text>
          <Text variant="caption" color="mutedText">
            {details.join(' · ')}
          </Text>
        </View>
      </Touchable>
      <IconButton
        variant="plain"
        icon="ellipsis-horizontal"
        label={`Options for ${summary.title}`}
        onPress={() => onOpenMenu(summary)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.md },
  story: { flex: 1, flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    marginRight: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.sm,
  },
  text: { flex: 1, gap: 2, paddingLeft: spacing.sm },
});
