import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { fixedColors, radii } from '@/constants/theme';
import type { Story } from '@/services/api/types';
import { pauseNarration, playNarration } from '@/services/narration/player';
import { useStoryPlayer, type PlayerStatus } from '@/store/player-store';

const LABELS: Record<PlayerStatus, string> = {
  idle: 'Play',
  preparing: 'Cancel narration',
  playing: 'Pause',
  paused: 'Play',
  failed: 'Play',
};

interface PlayButtonProps {
  story: Story;
  /** The page to start from. */
  pageNumber: number;
  size: number;
}

export function PlayButton({ story, pageNumber, size }: PlayButtonProps) {
  const status = useStoryPlayer(story.id, (state) => state.status);
  const isActive = status === 'playing' || status === 'preparing';

  return (
    <Touchable
      aria-label={LABELS[status]}
      onPress={() => (isActive ? pauseNarration() : playNarration(story, pageNumber))}
      style={[styles.button, { width: size, height: size }]}
    >
      <LinearGradient colors={fixedColors.primaryButton} style={styles.gradient} />
      {status === 'preparing' ? (
        <ActivityIndicator aria-hidden color={fixedColors.onPrimaryButton} />
      ) : (
        <Icon
          name={isActive ? 'pause' : 'play'}
          size={size * 0.48}
          fixedColor={fixedColors.onPrimaryButton}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    boxShadow: `0 4px 18px ${fixedColors.glow}`,
  },
  gradient: { ...StyleSheet.absoluteFill, borderRadius: radii.pill, zIndex: -1 },
});
