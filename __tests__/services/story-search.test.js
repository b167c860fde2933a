import { searchCachedStories } from '@/services/story-search';
import { useLibraryStore } from '@/store/library-store';

import { buildStory } from '../support/fixtures';
import { setUpSignedIn } from '../support/test-account';

const searchLibrary = (text, cursor) =>
  searchCachedStories(useLibraryStore.getState().summaries, text, cursor);

it.each(['ZOE', 'zoë  lantern', 'piñata', 'PINATA'])(
  'finds a story offline by %j',
  async (text) => {
    await setUpSignedIn({
      stories: [
        buildStory({ id: 'match', title: 'Zoë’s Lantern', pages: ['A piñata swung.'] }),
        buildStory({ id: 'other', pages: ['Nothing here.'] }),
      ],
    });
    expect((await searchLibrary(text)).storyIds).toEqual(['match']);
  },
);

it('pages through more matches than fit one page', async () => {
  await setUpSignedIn({
    stories: Array.from({ length: 31 }, (_, index) => buildStory({ id: `story-${index}` })),
  });
  const firstPage = await searchLibrary('mila');
  const secondPage = await searchLibrary('mila', firstPage.nextCursor);
  expect(new Set([...firstPage.storyIds, ...secondPage.storyIds]).size).toBe(31);
  expect(secondPage.nextCursor).toBeNull();
});
