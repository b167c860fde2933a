import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Scene } from '@/services/api/types';

import type { Size } from './scene-layout';
import { useLoopProgress } from './use-loop-progress';

const PARTICLE_COUNT = 12;
const LOOP_DURATION_MS = 14000;

interface ParticleKind {
  style: ViewStyle;
  /** Fractions of the viewport. A negative `travelY` rises. */
  diameter: number;
  startY: number;
  spreadY: number;
  travelY: number;
}

const particleKinds = {
  bubble: {
    style: { backgroundColor: '#FFFFFF22', borderColor: '#FFFFFF99', borderWidth: 1 },
    diameter: 0.03,
    startY: 0.7,
    spreadY: 0.25,
    travelY: -0.7,
  },
  snow: {
    style: { backgroundColor: '#FFFFFF' },
    diameter: 0.016,
    startY: 0,
    spreadY: 0.2,
    travelY: 0.75,
  },
  firefly: {
    style: { backgroundColor: '#FFF8D6', boxShadow: '0 0 8px 3px #FFE58A99' },
    diameter: 0.009,
    startY: 0.35,
    spreadY: 0.55,
    travelY: -0.16,
  },
  pollen: {
    style: { backgroundColor: '#FFFFFFB0' },
    diameter: 0.009,
    startY: 0.2,
    spreadY: 0.55,
    travelY: -0.12,
  },
} satisfies Record<string, ParticleKind>;

function getParticleKind({ location, timeOfDay }: Scene): ParticleKind {
  if (location === 'ocean') {
    return particleKinds.bubble;
  }
  if (location === 'snow') {
    return particleKinds.snow;
  }
  return timeOfDay === 'night' || location === 'space'
    ? particleKinds.firefly
    : particleKinds.pollen;
}

interface ParticleProps {
  index: number;
  kind: ParticleKind;
  viewport: Size;
  progress: SharedValue<number>;
}

function Particle({ index, kind, viewport, progress }: ParticleProps) {
  // Multiples of irrational numbers scatter the particles evenly, and alike on every render.
  const phase = (index * 0.618) % 1;
  const scatter = (index * 0.414) % 1;
  const diameter = viewport.width * kind.diameter * (0.6 + scatter * 0.7);
  const travelX = viewport.width * 0.025;
  const travelY = viewport.height * kind.travelY;

  const motionStyle = useAnimatedStyle(() => {
    const age = (progress.get() + phase) % 1;
    return {
      opacity: Math.sin(age * Math.PI),
      transform: [
        { translateX: Math.sin(age * 4 * Math.PI + index) * travelX },
        { translateY: age * travelY },
      ],
    };
  });
  const layoutStyle = {
    left: (viewport.width * (index + 0.5)) / PARTICLE_COUNT,
    top: viewport.height * (kind.startY + scatter * kind.spreadY),
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
  };
  return <Animated.View style={[styles.particle, kind.style, layoutStyle, motionStyle]} />;
}

export function AmbientParticles({ scene, viewport }: { scene: Scene; viewport: Size }) {
  const progress = useLoopProgress(LOOP_DURATION_MS);
  const kind = getParticleKind(scene);
  return Array.from({ length: PARTICLE_COUNT }, (_, index) => (
    <Particle key={index} index={index} kind={kind} viewport={viewport} progress={progress} />
  ));
}

const styles = StyleSheet.create({
  particle: { position: 'absolute' },
});
