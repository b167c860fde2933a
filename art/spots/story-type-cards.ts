import {
  applyTransform,
  CREAM,
  drawGlow,
  drawRect,
  drawShadedPath,
  drawStroke,
} from '../character-shapes';
import { composeScene } from '../compose-scene';
import { drawLantern } from '../mascot';
import { sampleHeroes } from '../sample-heroes';
import { drawOpenBook, drawShadow, placeHero, placeProp } from './spot-parts';

export const CARD_SIZE = { width: 1120, height: 700 };

function drawPersonalizedCard() {
  return composeScene(
    {
      location: 'dinosaurs',
      timeOfDay: 'night',
      cast: [[sampleHeroes.puffs, 'hold', 'happy']],
      prop: 'lantern',
      companion: { id: 'dinosaur', expression: 'happy' },
    },
    CARD_SIZE,
  );
}

async function drawStartersCard() {
  return [
    await composeScene({ location: 'forest', timeOfDay: 'night', cast: [] }, CARD_SIZE),
    drawGlow(560, 430, 380, 0.95),
    drawShadow(200, 630, 100) + placeHero(sampleHeroes.wheelchair, 'cheer', 190, 630, 1.35),
    drawShadow(930, 630, 80) +
      applyTransform(
        'translate(930 630) scale(-1 1)',
        placeHero(sampleHeroes.coils, 'wave', 0, 0, 1.35),
      ),
    drawShadow(560, 640, 220) + drawOpenBook(560, 636, 1.35),
    placeProp('kite', 430, 300, 2, -30) +
      placeProp('key', 420, 450, 1.1, -12) +
      placeProp('star', 590, 220, 1.3, 8),
    placeProp('map', 700, 450, 1.2, 14) + placeProp('balloon', 720, 320, 1.9, 8),
    drawLantern('joyful', 562, 470, 2.6),
  ].join('');
}

async function drawWorldsCard() {
  const panelSize = { width: 460, height: CARD_SIZE.height };
  const panels = [
    { x: -40, outline: 'M0 0H410L340 700H0Z', location: 'jungle', id: 'monkey' },
    { x: 318, outline: 'M410 0H780L710 700H340Z', location: 'castle', id: 'dragon' },
    { x: 690, outline: 'M780 0H1120V700H710Z', location: 'space', id: 'alien' },
  ];
  const shapes = await Promise.all(
    panels.map(async ({ x, outline, location, id }) => {
      const scene = await composeScene(
        { location, cast: [], framing: 'close', companion: { id, expression: 'happy' } },
        panelSize,
      );
      const content = applyTransform(`translate(${x} 0)`, scene);
      return `<clipPath id="${location}"><path d="${outline}"/></clipPath><g clip-path="url(#${location})">${content}</g>`;
    }),
  );
  return shapes.join('') + drawStroke('M411-10L339 710M781-10L709 710', CREAM, 9);
}

async function drawYouDecideCard() {
  const arrow = 'M-70 0H96L134 38L96 76H-70Q-80 76-80 66V10Q-80 0-70 0Z';
  return [
    await composeScene({ location: 'forest', cast: [] }, CARD_SIZE),
    drawShadow(700, 620, 60) + drawRect(686, 240, 28, 382, 10, '#8F5733'),
    applyTransform(
      'translate(700 280) rotate(-7)',
      drawShadedPath(arrow, ['#FF8A7A', '#E0504C']),
      drawStroke('M-44 38H84M62 18L84 38L62 58', CREAM, 10),
    ),
    applyTransform(
      'translate(700 384) scale(-1 1) rotate(-5)',
      drawShadedPath(arrow, ['#8FA6FF', '#5C6FE0']),
      drawStroke('M-44 38H84M62 18L84 38L62 58', CREAM, 10),
    ),
    drawGlow(700, 190, 120) + drawLantern('happy', 700, 246, 1.8),
    drawShadow(370, 630, 90) + placeHero(sampleHeroes.hijab, 'think', 370, 630, 1.45),
    drawShadow(860, 634, 54) + placeProp('backpack', 860, 634, 1.3),
  ].join('');
}

export const cardRenderers = {
  'card-personalized': drawPersonalizedCard,
  'card-starters': drawStartersCard,
  'card-worlds': drawWorldsCard,
  'card-you-decide': drawYouDecideCard,
};
