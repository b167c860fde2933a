import { useMemo } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { parseMood } from './draw-face';
import { createFigureSvg, getFigureBox } from './draw-hero';
import { getHeroLook, type HeroIdentity } from './hero-look';
import { parsePose } from './hero-poses';

interface HeroFigureProps {
  hero: HeroIdentity;
  pose: string;
  mood: string;
  height: number;
}

/** The whole figure on a transparent background, hidden from screen readers. */
export function HeroFigure({
  hero: { childId, age, appearance },
  pose,
  mood,
  height,
}: HeroFigureProps) {
  const { xml, box } = useMemo(() => {
    const look = getHeroLook({ childId, age, appearance });
    const figure = { look, pose: parsePose(pose), mood: parseMood(mood) };
    return { xml: createFigureSvg(figure), box: getFigureBox(figure) };
  }, [childId, age, appearance, pose, mood]);
  return (
    <View aria-hidden>
      <SvgXml xml={xml} width={(height * box.width) / box.height} height={height} />
    </View>
  );
}
