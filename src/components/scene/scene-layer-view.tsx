import { Image } from 'expo-image';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { SvgXml } from 'react-native-svg';

import { createFigureSvg, type Figure } from '@/components/hero/draw-hero';
import type { Box } from '@/components/hero/svg-shapes';

import type { SceneLayer } from './scene-cast';
import { getLayerImage } from './scene-images';
import { SHADOW_COLOR } from './scene-layout';
import { useLoopProgress } from './use-loop-progress';

const BREATH_DURATION_MS = 4200;

export function getBoxStyle({ x, y, width, height }: Box) {
  return { position: 'absolute', left: x, top: y, width, height } as const;
}

function HeroLayer({ figure, box }: { figure: Figure; box: Box }) {
  const xml = useMemo(() => createFigureSvg(figure), [figure]);
  return (
    <View style={getBoxStyle(box)}>
      <SvgXml xml={xml} width={box.width} height={box.height} />
    </View>
  );
}

interface CompanionLayerProps {
  layer: Extract<SceneLayer, { kind: 'companion' }>;
  isAnimated: boolean;
}

function CompanionLayer({ layer, isAnimated }: CompanionLayerProps) {
  const progress = useLoopProgress(BREATH_DURATION_MS, isAnimated);
  // A standing companion rises by half of its growth, which keeps its feet on the ground.
  const growth = 0.018;
  const rise = layer.box.height * (layer.isFloating ? 0.03 : growth / 2);
  const breathStyle = useAnimatedStyle(() => {
    const breath = Math.sin(progress.get() * Math.PI) ** 2;
    return { transform: [{ translateY: -breath * rise }, { scaleY: 1 + breath * growth }] };
  });
  return (
    <Animated.View style={[getBoxStyle(layer.box), breathStyle]}>
      <Image source={getLayerImage(layer)} style={StyleSheet.absoluteFill} accessibilityLabel="" />
    </Animated.View>
  );
}

export function SceneLayerView({ layer, isAnimated }: { layer: SceneLayer; isAnimated: boolean }) {
  switch (layer.kind) {
    case 'shadow':
      return <View style={[getBoxStyle(layer.box), styles.shadow]} />;
    case 'hero':
      return <HeroLayer figure={layer.figure} box={layer.box} />;
    case 'companion':
      return <CompanionLayer layer={layer} isAnimated={isAnimated} />;
    case 'prop':
      return (
        <Image source={getLayerImage(layer)} style={getBoxStyle(layer.box)} accessibilityLabel="" />
      );
  }
}

const styles = StyleSheet.create({
  shadow: { borderRadius: '50%', backgroundColor: SHADOW_COLOR },
});
