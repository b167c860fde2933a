import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import { companionDocuments } from './companions';
import { composeScene, type SceneOptions } from './compose-scene';
import { createDocument, PROJECT_ROOT } from './image-output';
import { propDocuments } from './props';
import { spotDocuments } from './render-spots';
import { hairStyleHeroes, sampleHeroes } from './sample-heroes';
import vocabulary from '../server/internal/scene/vocabulary.json';
import { parseMood } from '../src/components/hero/draw-face';
import { createFigureSvg, createPortraitSvg } from '../src/components/hero/draw-hero';
import { getHeroLook } from '../src/components/hero/hero-look';
import { parsePose } from '../src/components/hero/hero-poses';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'art/contact-sheets');
const SHEET_WIDTH = 1800;

async function writeSheet(
  name: string,
  columnCount: number,
  documents: string[],
  background = '#7C8FC9',
) {
  const cellSize = Math.floor(SHEET_WIDTH / columnCount);
  const cells = documents.map(async (document, index) => ({
    input: await sharp(
      Buffer.from(
        document.replace(
          /width="[^"]+" height="[^"]+"/,
          `width="${cellSize}" height="${cellSize}"`,
        ),
      ),
    ).toBuffer(),
    left: (index % columnCount) * cellSize,
    top: Math.floor(index / columnCount) * cellSize,
  }));
  const height = Math.ceil(documents.length / columnCount) * cellSize;
  await sharp({ create: { width: SHEET_WIDTH, height, channels: 3, background } })
    .composite(await Promise.all(cells))
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
}

async function writeHeroSheets() {
  const animalLooks = [0, 1, 2, 3].map((index) => getHeroLook({ age: 5 }, index));
  const moodLook = getHeroLook(sampleHeroes.coils);
  await writeSheet('hero-portraits', 8, [
    ...[...hairStyleHeroes.map((hero) => getHeroLook(hero)), ...animalLooks].map(createPortraitSvg),
    ...vocabulary.moods.map((mood) =>
      createFigureSvg({ look: moodLook, pose: 'sit', mood: parseMood(mood) }),
    ),
  ]);

  const { puffs, hijab, wheelchair, glasses } = sampleHeroes;
  const looks = [
    puffs,
    hijab,
    wheelchair,
    { ...wheelchair, age: 11 },
    { ...glasses, age: 9 },
    { age: 4 },
  ];
  const figures = looks.flatMap((hero, row) =>
    vocabulary.poses.map((pose, column) =>
      createFigureSvg({
        look: getHeroLook(hero, column),
        pose: parsePose(pose),
        mood: parseMood(vocabulary.moods[(row + column) % vocabulary.moods.length]!),
        hasHelmet: row === 4,
      }),
    ),
  );
  await writeSheet('hero-poses', vocabulary.poses.length, figures);
}

async function writeSceneSheet(name: string, columnCount: number, scenes: SceneOptions[]) {
  const size = SHEET_WIDTH / columnCount;
  const documents = [];
  for (const scene of scenes) {
    const shapes = await composeScene(scene, { width: size, height: size });
    documents.push(createDocument(size, size, `0 0 ${size} ${size}`, shapes));
  }
  await writeSheet(name, columnCount, documents);
}

async function writeSceneSheets() {
  const heroes = Object.values(sampleHeroes);
  const createCast = (heroCount: number, offset: number): SceneOptions['cast'] =>
    Array.from({ length: heroCount }, (_, index) => [
      heroes[(offset + index) % heroes.length]!,
      vocabulary.poses[offset % vocabulary.poses.length]!,
      'happy',
    ]);
  const createScenes = (getHeroCount: (index: number) => number) =>
    Object.entries(vocabulary.locations).map(([location, { companion }], index): SceneOptions => ({
      location,
      backdrop: (index % 3) + 1,
      timeOfDay: index % 2 ? 'day' : 'night',
      framing: index % 3 === 1 ? 'close' : 'wide',
      cast: createCast(getHeroCount(index), index),
      companion: index % 5 === 4 ? undefined : { id: companion, expression: 'happy' },
      prop: index % 2 ? vocabulary.props[index * 3] : undefined,
    }));
  await writeSceneSheet(
    'scenes-single',
    4,
    createScenes(() => 1),
  );
  await writeSceneSheet(
    'scenes-group',
    4,
    createScenes((index) => 6 - (index % 5)),
  );

  const rooms = Object.keys(vocabulary.rooms);
  const propScenes = vocabulary.props.map((prop, index): SceneOptions => ({
    location: rooms[index % rooms.length],
    framing: 'close',
    cast: [[heroes[index % heroes.length]!, 'hold', 'happy']],
    prop,
  }));
  await writeSceneSheet('scenes-props', 8, propScenes);
}

async function renderContactSheets() {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeHeroSheets();
  await writeSheet('companions', 6, Object.values(companionDocuments));
  await writeSheet('props', 8, Object.values(propDocuments));
  await writeSheet('spots-dark', 5, Object.values(spotDocuments), '#141E63');
  await writeSheet('spots-light', 5, Object.values(spotDocuments), '#F3F1F4');
  await writeSceneSheets();
}

void renderContactSheets();
