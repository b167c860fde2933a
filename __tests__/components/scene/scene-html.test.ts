import { renderSceneHtml } from '@/components/scene/scene-html';

import { createScene, createSceneHeroes, heroes } from './scene-fixtures';

const DATA_URI = 'data:image/webp;base64,AAAA';
const getImageDataUri = () => Promise.resolve(DATA_URI);

describe('renderSceneHtml', () => {
  it('embeds the backdrop, the companion and the prop', async () => {
    const scene = createScene({ companion: { id: 'fox', expression: 'happy' }, prop: 'kite' });

    const html = await renderSceneHtml(scene, heroes, getImageDataUri);

    expect(html.match(/(?<=src=")[^"]+/g)).toEqual([DATA_URI, DATA_URI, DATA_URI]);
  });

  it('draws each hero as inline SVG', async () => {
    const html = await renderSceneHtml(
      createScene({ heroes: createSceneHeroes(3) }),
      heroes,
      getImageDataUri,
    );

    expect(html.match(/<svg [^>]*viewBox/g)).toHaveLength(3);
  });

  it('escapes the description', async () => {
    const html = await renderSceneHtml(
      createScene({ description: '"Zoë" & <b>' }),
      heroes,
      getImageDataUri,
    );

    expect(html).toContain('aria-label="&#34;Zoë&#34; &#38; &#60;b&#62;"');
  });
});
