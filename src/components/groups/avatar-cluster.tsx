import { StyleSheet, View } from 'react-native';

import { HeroAvatar } from '@/components/hero/hero-avatar';
import { Icon } from '@/components/ui/icon';
import { radii } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { Child } from '@/services/api/types';
import { convertToHero } from '@/utils/children';

const AVATAR_POSITIONS = [
  { top: 0, alignSelf: 'center' },
  { bottom: 0, left: 0 },
  { bottom: 0, right: 0 },
] as const;
const AVATAR_SCALE = 0.58;

/** A group's picture: its first three members in a square of `size`. */
export function AvatarCluster({ members, size }: { members: Child[]; size: number }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.cluster, { width: size, height: size }]}>
      {members.length === 0 && <Icon name="people" size={size * AVATAR_SCALE} color="mutedText" />}
      {members.slice(0, AVATAR_POSITIONS.length).map((child, index) => (
        <View
          key={child.id}
          style={[styles.avatar, AVATAR_POSITIONS[index], { borderColor: colors.raisedSurface }]}
        >
          <HeroAvatar hero={convertToHero(child)} size={size * AVATAR_SCALE} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cluster: { alignItems: 'center', justifyContent: 'center' },
  avatar: { position: 'absolute', borderWidth: 1, borderRadius: radii.pill },
});
