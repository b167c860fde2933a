import { useMemo } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { createPortraitSvg, getPortraitBackground } from './draw-hero';
import { getHeroLook, type HeroIdentity } from './hero-look';

interface HeroAvatarProps {
  hero: HeroIdentity;
  size: number;
}

/** A round portrait. It is hidden from screen readers, because the child's name accompanies it. */
export function HeroAvatar({ hero: { childId, age, appearance }, size }: HeroAvatarProps) {
  const look = useMemo(() => getHeroLook({ childId, age, appearance }), [childId, age, appearance]);
  const xml = useMemo(() => createPortraitSvg(look), [look]);
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        overflow: 'hidden',
        backgroundColor: getPortraitBackground(look),
      }}
    >
      <SvgXml xml={xml} width={size} height={size} />
    </View>
  );
}
