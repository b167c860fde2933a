import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { seekToPosition } from '@/services/narration/player';
import { formatPlaybackTime } from '@/services/narration/timings';
import { usePlayerStore } from '@/store/player-store';

export function SeekBar({ durationMs }: { durationMs: number }) {
  const { colors } = useTheme();
  // Whole seconds, so that the bar renders once a second and not at each status update.
  const playedMs = usePlayerStore(({ positionMs }) => Math.floor(positionMs / 1000) * 1000);
  const [draggedMs, setDraggedMs] = useState<number | null>(null);
  const shownMs = draggedMs ?? playedMs;

  function changePosition(positionMs: number) {
    // A screen reader changes the value without a drag.
    if (draggedMs === null) seekToPosition(positionMs);
    else setDraggedMs(positionMs);
  }

  return (
    <View style={styles.row}>
      <Text variant="timestamp" color="mutedText">
        {formatPlaybackTime(shownMs)}
      </Text>
      <Slider
        // A native component ignores `aria-label`, which only the core components translate.
        accessibilityLabel="Narration position"
        aria-valuemin={0}
        aria-valuemax={durationMs}
        aria-valuenow={shownMs}
        aria-valuetext={`${formatPlaybackTime(shownMs)} of ${formatPlaybackTime(durationMs)}`}
        tapToSeek
        maximumValue={durationMs}
        value={shownMs}
        onSlidingStart={() => setDraggedMs(playedMs)}
        onValueChange={changePosition}
        onSlidingComplete={(positionMs) => {
          seekToPosition(positionMs);
          setDraggedMs(null);
        }}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.cardBorder}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
      <Text variant="timestamp" color="mutedText">
        {formatPlaybackTime(durationMs)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  slider: { flex: 1, height: sizes.touchTarget },
});
