import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

const FADE_HEIGHT = spacing.lg;

/** Fades out the content that scrolls under its parent, a pinned bar of the opaque `color`. */
export function EdgeFade({ color }: { color: string }) {
  return <LinearGradient colors={[`${color}00`, color]} style={styles.fade} />;
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    top: -FADE_HEIGHT,
    left: 0,
    right: 0,
    height: FADE_HEIGHT,
    pointerEvents: 'none',
  },
});
