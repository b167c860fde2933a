import { parseMood } from '@/components/hero/draw-face';
import { getFigureBox, getGripPoint, type Figure } from '@/components/hero/draw-hero';
import { getHeroLook, type HeroIdentity } from '@/components/hero/hero-look';
import { parsePose } from '@/components/hero/hero-poses';
import type { Box, Point } from '@/components/hero/svg-shapes';
import type { Scene } from '@/services/api/types';

import {
  COMPANION_BASELINE,
  companionMetrics,
  isCompanionId,
  parseExpression,
  type CompanionExpression,
  type CompanionId,
  type CompanionMetrics,
} from './companion-metrics';
import {
  isPropId,
  PROP_BASELINE,
  propMetrics,
  type PropId,
  type PropMetrics,
} from './prop-metrics';

const MAX_HERO_COUNT = 6;
const HELMET_LOCATIONS = ['ocean', 'space'];
const HERO_SCALE_BY_COUNT = [1.33, 1.33, 1.2, 1.1, 1.04, 1, 1];
const BACK_ROW_Y = -34;
/** Further back, so that a headboard in the front row hides no face. */
const SLEEPING_BACK_ROW_Y = -110;
const FRONT_ROW_Y = 44;
/** The distance to the next hero, as a fraction of a hero's width. */
const ONE_ROW_STEP = 0.92;
const TWO_ROW_STEP = 0.58;
const GROUND_PROP_Y = 30;
const SHADOW_DEPTH = 16;
const COMPANION_GAP = 30;

export type SceneLayer = { box: Box } & (
  | { kind: 'shadow' }
  | { kind: 'hero'; figure: Figure }
  | { kind: 'prop'; imageName: PropId }
  | { kind: 'companion'; imageName: `${CompanionId}-${CompanionExpression}`; isFloating: boolean }
);

/** One character or object, with its shadow and whatever it holds. */
interface CastMember {
  layers: SceneLayer[];
  groundY: number;
  right: number;
  top: number;
}

function getFigures(scene: Scene, heroes: HeroIdentity[]): Figure[] {
  return scene.heroes
    .flatMap(({ heroIndex, pose, mood }) => {
      const hero = heroes[heroIndex];
      return hero
        ? {
            look: getHeroLook(hero, heroIndex),
            pose: parsePose(pose),
            mood: parseMood(mood),
            hasHelmet: HELMET_LOCATIONS.includes(scene.location),
          }
        : [];
    })
    .slice(0, MAX_HERO_COUNT);
}

function createShadow({ x, y }: Point, width: number): SceneLayer {
  const height = 14 + width * 0.06;
  return { kind: 'shadow', box: { x: x - width / 2, y: y - height * 0.55, width, height } };
}

function createPropLayer(
  imageName: PropId,
  anchor: Point,
  origin: Point,
  scale: number,
): SceneLayer {
  const size = propMetrics[imageName].size * scale;
  const box = {
    x: anchor.x - origin.x * size,
    y: anchor.y - origin.y * size,
    width: size,
    height: size,
  };
  return { kind: 'prop', imageName, box };
}

function placeHero(
  figure: Figure,
  left: number,
  groundY: number,
  scale: number,
  propId?: PropId,
): CastMember {
  const figureBox = getFigureBox(figure);
  // The viewBox leaves room for motion marks, which may overlap a neighbor.
  const inset = figure.pose === 'sleep' ? 14 : 40;
  const x = left - (figureBox.x + inset) * scale;
  const box = {
    x: x + figureBox.x * scale,
    y: groundY + figureBox.y * scale,
    width: figureBox.width * scale,
    height: figureBox.height * scale,
  };
  const isWide = figure.pose === 'sit' || figure.look.wheelchair;
  const shadowWidth = figure.pose === 'sleep' ? 340 : isWide ? 190 : 124;
  const layers = [createShadow({ x, y: groundY }, shadowWidth * scale)];
  let right = box.x + box.width - inset * scale;

  const grip = propId && (propMetrics[propId] as PropMetrics).grip;
  if (propId && grip) {
    const hand = getGripPoint(figure.look);
    const anchor = { x: x + hand.x * scale, y: groundY + hand.y * scale };
    const propLayer = createPropLayer(propId, anchor, grip, scale);
    layers.push(propLayer);
    right = Math.max(right, propLayer.box.x + propLayer.box.width * 0.85);
  }
  layers.push({ kind: 'hero', figure, box });
  return { layers, groundY, right, top: Math.min(...layers.map((layer) => layer.box.y)) };
}

function placeGroundProp(propId: PropId, left: number, scale: number): CastMember {
  const size = propMetrics[propId].size * scale;
  const anchor = { x: left + size * 0.35, y: GROUND_PROP_Y };
  const layer = createPropLayer(propId, anchor, { x: 0.5, y: PROP_BASELINE }, scale);
  return {
    layers: [createShadow(anchor, size * 0.7), layer],
    groundY: anchor.y,
    right: left + size * 0.8,
    top: layer.box.y,
  };
}

function placeCompanion(
  id: CompanionId,
  expression: CompanionExpression,
  left: number,
  scale: number,
): CastMember {
  const metrics: CompanionMetrics = companionMetrics[id];
  const size = metrics.size * scale;
  const width = size * metrics.widthRatio;
  const elevation = metrics.elevation ?? 0;
  const x = left + width / 2;
  const box = {
    x: x - size / 2,
    y: -elevation - size * COMPANION_BASELINE,
    width: size,
    height: size,
  };
  return {
    layers: [
      createShadow({ x, y: 0 }, width * (elevation ? 0.5 : 0.85)),
      { kind: 'companion', imageName: `${id}-${expression}`, isFloating: elevation > 0, box },
    ],
    groundY: 0,
    right: elevation ? box.x + size * 0.96 : left + width,
    top: -elevation - size * metrics.heightRatio,
  };
}

/**
 * Lines up the heroes, the prop and the companion from left to right, in scene units. The origin
 * is on the ground at the left edge of the cast. Layers are returned in painting order.
 */
export function arrangeCast(scene: Scene, heroes: HeroIdentity[]) {
  const figures = getFigures(scene, heroes);
  const companionId = isCompanionId(scene.companion?.id) ? scene.companion.id : undefined;
  const propId = isPropId(scene.prop) ? scene.prop : undefined;
  const holder =
    propId && 'grip' in propMetrics[propId] && figures.find(({ pose }) => pose === 'hold');
  const scale = HERO_SCALE_BY_COUNT[figures.length] ?? 1;
  const hasTwoRows =
    figures.length > (companionId ? 2 : 4) ||
    figures.filter(({ pose }) => pose === 'sleep').length > 2;

  const members: CastMember[] = [];
  const getWidth = () => Math.max(0, ...members.map((member) => member.right));
  let left = 0;
  figures.forEach((figure, index) => {
    const backRowY = figure.pose === 'sleep' ? SLEEPING_BACK_ROW_Y : BACK_ROW_Y;
    const groundY = hasTwoRows ? (index % 2 === 0 ? FRONT_ROW_Y : backRowY) : 0;
    const member = placeHero(figure, left, groundY, scale, figure === holder ? propId : undefined);
    members.push(member);
    left += (member.right - left) * (hasTwoRows ? TWO_ROW_STEP : ONE_ROW_STEP);
  });
  const heroesWidth = getWidth();
  if (propId && !holder) {
    members.push(placeGroundProp(propId, heroesWidth, scale));
  }
  if (companionId) {
    const expression = parseExpression(scene.companion?.expression);
    const gap = figures.length === 1 && !propId ? COMPANION_GAP : 0;
    // Half of a ground prop overlaps the companion, since a wider cast is drawn smaller.
    const companionLeft = (heroesWidth + getWidth()) / 2 + gap;
    members.push(
      placeCompanion(companionId, expression, companionLeft, figures.length > 2 ? 0.8 : 1),
    );
  }

  return {
    layers: members.sort((a, b) => a.groundY - b.groundY).flatMap((member) => member.layers),
    width: getWidth(),
    height: Math.max(0, ...members.map((member) => -member.top)),
    /** How far the front row and its shadows extend below the ground line. */
    depth: Math.max(0, ...members.map((member) => member.groundY + SHADOW_DEPTH)),
  };
}
