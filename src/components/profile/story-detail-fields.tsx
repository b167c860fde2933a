import type { Control } from 'react-hook-form';

import type { ChildValues } from '@/components/profile/child-form';
import { EntryListField } from '@/components/profile/entry-list-field';
import { interestOptions } from '@/constants/interest-options';
import { limits } from '@/constants/limits';

/** What stories are made of, and what they leave out. */
export function StoryDetailFields({ control }: { control: Control<ChildValues> }) {
  return (
    <>
      <EntryListField
        control={control}
        name="interests"
        title="Interests"
        inputLabel="Another interest"
        placeholder="Add your own"
        maxCount={limits.interestCount}
        suggestions={interestOptions}
      />
      <EntryListField
        control={control}
        name="friends"
        title="Friends"
        inputLabel="A friend’s first name"
        placeholder="First names, with commas"
        autoCapitalize="words"
        maxCount={limits.friendCount}
      />
      <EntryListField
        control={control}
        name="favorites"
        title="Favorite things"
        inputLabel="A favorite thing"
        placeholder="red boots, pancakes"
        maxCount={limits.favoriteCount}
      />
      <EntryListField
        control={control}
        name="excludedTopics"
        title="Topics to leave out"
        inputLabel="A topic to leave out"
        placeholder="dogs, thunder"
        maxCount={limits.excludedTopicCount}
      />
    </>
  );
}
