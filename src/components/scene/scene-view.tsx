import { Image } from 'expo-image';
import { memo, useMemo, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { HeroIdentity } from '@/components/hero/hero-look';
import type { Scene } from '@/services/api/types';

import { AmbientParticles } from './ambient-particles';
import { getBackdropImage } from './scene-images';
import { getBoxStyle, SceneLayerView } from './scene-layer-view';
import { getSceneLayout, type Size } from './scene-layout';

interface SceneViewProps {
  scene: Scene;
  /** The story's heroes, to which `scene.heroes[].heroIndex` refers. */
  heroes: HeroIdentity[];
  /** Must give the view a size: the picture has no intrinsic one. */
  style?: StyleProp<ViewStyle>;
  /** Adds ambient motion, unless the system asks for reduced motion. */
  isAnimated?: boolean;
  /** The heights that other views cover at the edges. The cast stays clear of them. */
  topInset?: number;
  bottomInset?: number;
}

export const SceneView = memo(function SceneView({
  scene,
  heroes,
  style,
  isAnimated = false,
  topInset = 0,
  bottomInset = 0,
}: SceneViewProps) {
  const [viewport, setViewport] = useState<Size>();
  const hasMotion = !useReducedMotion() && isAnimated;
  const layout = useMemo(
    () =>
      viewport && getSceneLayout(scene, heroes, viewport, { top: topInset, bottom: bottomInset }),
    [scene, heroes, viewport, topInset, bottomInset],
  );

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={scene.description}
      style={[styles.container, style]}
      onLayout={({ nativeEvent: { layout: size } }) => {
        // A hidden view measures zero. Keeping the last size avoids a redraw when it returns.
        if (size.width > 0 && size.height > 0) {
          setViewport({ width: size.width, height: size.height });
        }
      }}
    >
      {viewport && layout && (
        <View aria-hidden style={styles.picture}>
          <Image
            source={getBackdropImage(scene)}
            style={getBoxStyle(layout.backdropBox)}
            accessibilityLabel=""
          />
          {layout.layers.map((layer, index) => (
            <SceneLayerView key={index} layer={layer} isAnimated={hasMotion} />
          ))}
          {hasMotion && <AmbientParticles scene={scene} viewport={viewport} />}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  picture: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
