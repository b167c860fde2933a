import { html } from '@/components/pdf/html';
import { createPdfFileName } from '@/components/pdf/pdf-file-name';
import { renderPictureBook, sharePictureBook } from '@/components/pdf/picture-book';

import { buildStory } from '../../support/fixtures';
import { setUpSignedIn } from '../../support/test-account';

let services;
beforeEach(async () => ({ services } = await setUpSignedIn()));

it('escapes interpolated text and keeps nested markup', () => {
  const items = ['<b>Al</b>', '"Jo" & co'].map((name) => html`<i>${name}</i>`);
  expect(html`${items}${false}${undefined}${0}`.markup).toBe(
    '<i>&#60;b&#62;Al&#60;/b&#62;</i><i>&#34;Jo&#34; &#38; co</i>0',
  );
});

it.each([
  ['Mila’s Big Day!', 'Milas Big Day.pdf'],
  ['../../etc/passwd', 'etc passwd.pdf'],
  ['100% #1? a:b', '100 1 a b.pdf'],
  ['さくら and محمد and प्रिया', 'さくら and محمد and प्रिया.pdf'],
  ['🦕', 'Fablelamp story.pdf'],
  ['a'.repeat(80), `${'a'.repeat(60)}.pdf`],
])('names the file of "%s"', (title, expected) => {
  expect(createPdfFileName(title)).toBe(expected);
});

it('keeps a name that looks like markup as text everywhere', async () => {
  const name = '<b>Al</b>';
  const story = buildStory({
    title: name,
    pages: [name],
    joinInCue: name,
    heroes: [{ name, age: 5 }],
  });
  expect(await renderPictureBook(story)).not.toContain('<b>');
});

it('illustrates the cover and every page', async () => {
  const markup = await renderPictureBook(buildStory());
  expect(markup.match(/class="picture"/g)).toHaveLength(3);
});

it('refers to no file outside the document', async () => {
  const markup = await renderPictureBook(buildStory());
  expect(markup).not.toMatch(/(src="|url\()(?!data:|#)/);
});

it('keeps only the newest PDF of a renamed story', async () => {
  await sharePictureBook(buildStory());
  await sharePictureBook(buildStory({ title: 'Goodnight' }));
  const paths = [...services.files.contents.keys()].filter((path) => path.endsWith('.pdf'));
  expect(paths).toEqual(['stories/story-1/book/Goodnight.pdf']);
});
