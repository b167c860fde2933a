import { html } from '@/components/pdf/html';
import { renderDocument } from '@/components/pdf/pdf-document';
import { createPdfFileName } from '@/components/pdf/pdf-file-name';
import { renderBookPages, renderPicture } from '@/components/pdf/story-pages';
import type { Story } from '@/services/api/types';
import { getServices } from '@/services/services';
import { getStoryDirectory } from '@/services/story-files';
import { getCoverScene, getDedication } from '@/utils/stories';

export async function renderPictureBook(story: Story): Promise<string> {
  const [coverPicture, pages] = await Promise.all([
    renderPicture(story, getCoverScene(story)),
    renderBookPages(story),
  ]);
  const body = html`<section class="sheet book-page book-cover">
      <p class="overline">A Fablelamp story</p>
      ${coverPicture}
      <h1>${story.title}</h1>
      <p class="muted">${getDedication(story)}</p>
      ${story.joinInCue && html`<p><strong>Join in:</strong> ${story.joinInCue}</p>`}
    </section>
    ${pages}`;
  return renderDocument({ title: story.title, body });
}

/** Prints the story as a picture book and opens the share sheet. It needs no network. */
export async function sharePictureBook(story: Story): Promise<void> {
  const { documents, files } = getServices();
  const outputDirectory = `${getStoryDirectory(story.id)}/book`;
  const path = `${outputDirectory}/${createPdfFileName(story.title)}`;
  // A renamed story would otherwise leave its earlier PDF behind.
  await files.removeDirectory(outputDirectory);
  await documents.printPdf(await renderPictureBook(story), path);
  await documents.shareFile(path, 'pdf');
}
