import { StyleSheet, View } from 'react-native';

import { SeekBar } from '@/components/narration/seek-bar';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';
import type { Story } from '@/services/api/types';
import { playNarration } from '@/services/narration/player';
import { useStoryPlayer } from '@/store/player-store';

export const PREPARING_MESSAGE = 'Getting the narration ready…';

function PageDots({ pageCount, pageNumber }: { pageCount: number; pageNumber: number }) {
  const { colors } = useTheme();
  return Array.from({ length: pageCount }, (_, index) => (
    <View
      key={index}
      style={[
        styles.dot,
        index + 1 === pageNumber && styles.currentDot,
        { backgroundColor: index < pageNumber ? colors.accent : colors.cardBorder },
      ]}
    />
  ));
}

/** The seek bar, the narration's progress or its error; otherwise the page dots. */
export function NarrationStatus({ story, pageNumber }: { story: Story; pageNumber: number }) {
  const isPreparing = useStoryPlayer(story.id, ({ status }) => status === 'preparing');
  const durationMs = useStoryPlayer(story.id, ({ narration, canSeek }) =>
    canSeek ? narration?.durationMs : undefined,
  );
  const errorMessage = useStoryPlayer(story.id, (state) => state.errorMessage);
  useAnnouncement(isPreparing ? PREPARING_MESSAGE : null);

  if (errorMessage) {
    const action = { label: 'Retry', onPress: () => playNarration(story, pageNumber) };
    return (
      <View style={styles.error}>
        <Notice kind="error" message={errorMessage} action={action} />
      </View>
    );
  }
  if (durationMs !== undefined) return <SeekBar durationMs={durationMs} />;
  return (
    <View style={styles.row}>
      {isPreparing ? (
        <Text variant="timestamp" color="mutedText">
          {PREPARING_MESSAGE}
        </Text>
      ) : (
        <PageDots pageCount={story.pages.length} pageNumber={pageNumber} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  error: { marginBottom: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: 4 },
  currentDot: { width: 22 },
});
