import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { renderAppIcons } from './render-app-icons';
import { renderCharacters } from './render-characters';
import { renderPictograms } from './render-pictograms';
import { renderSpots } from './render-spots';

async function renderArt() {
  execFileSync('npx', ['tsx', path.join(__dirname, 'render-backdrops.ts')], { stdio: 'inherit' });
  await renderCharacters();
  await renderSpots();
  await renderPictograms();
  await renderAppIcons();
}

void renderArt();
