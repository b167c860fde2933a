import { Html, html } from '@/components/pdf/html';
import { renderSceneHtml } from '@/components/scene/scene-html';
import type { ReadingLevel, Scene, Story } from '@/services/api/types';
import { getServices } from '@/services/services';

export type PrintedStory = Pick<Story, 'title' | 'pages' | 'scenes' | 'heroes'>;

const ROWS_PER_SHEET = 3;
const BOOK_FONT_SIZES_PT: Record<ReadingLevel, number> = {
  pre_reader: 22,
  early: 19,
  developing: 16,
  fluent: 13,
};

/** A square picture with rounded corners, as wide as the `.picture` rule of its context allows. */
export async function renderPicture(story: PrintedStory, scene: Scene | undefined): Promise<Html> {
  if (!scene) return html``;
  const markup = await renderSceneHtml(scene, story.heroes, (asset) =>
    getServices().documents.getAssetDataUri(asset),
  );
  return html`<div class="picture">${new Html(markup)}</div>`;
}

function renderPagePictures(story: PrintedStory): Promise<Html[]> {
  return Promise.all(story.scenes.map((scene) => renderPicture(story, scene)));
}

/** One sheet for each page of the story, with a large picture. */
export async function renderBookPages(story: Story): Promise<Html> {
  const pictures = await renderPagePictures(story);
  const fontSize = BOOK_FONT_SIZES_PT[story.readingLevel];
  return html`${story.pages.map(
    (text, index) =>
      html`<section class="sheet book-page">
        ${pictures[index]}
        <p class="story-text" style="font-size: ${fontSize}pt">${text}</p>
        <p class="overline">${index + 1}</p>
      </section>`,
  )}`;
}

/** The story under its title, three pages to a sheet, each picture beside its text. */
export async function renderCompactPages(story: PrintedStory): Promise<Html> {
  const pictures = await renderPagePictures(story);
  const rows = story.pages.map(
    (text, index) =>
      html`<div class="story-row">
        ${pictures[index]}
        <p>${text}</p>
      </div>`,
  );
  const sheets = Array.from(
    { length: Math.ceil(rows.length / ROWS_PER_SHEET) },
    (_, index) =>
      html`<section class="sheet">
        ${index === 0 && html`<h2>${story.title}</h2>`}
        ${rows.slice(index * ROWS_PER_SHEET, (index + 1) * ROWS_PER_SHEET)}
      </section>`,
  );
  return html`${sheets}`;
}
