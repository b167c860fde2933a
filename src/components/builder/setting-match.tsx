import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { Notice } from '@/components/ui/notice';
import { limits } from '@/constants/limits';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { storyApi } from '@/services/api/story-api';
import { useAccountStore } from '@/store/account-store';
import { countCharacters, normalizeText } from '@/utils/text';

const MIN_MATCHED_LENGTH = 3;

/** Shows what the built-in writer recognizes in the user's words. A language model takes any idea. */
export function SettingMatch({ text }: { text: string }) {
  const setting = useDebouncedValue(normalizeText(text));
  const isTemplateWriter = useAccountStore((state) => state.user?.storyWriter === 'template');
  const length = countCharacters(setting);
  const isEnabled =
    isTemplateWriter && length >= MIN_MATCHED_LENGTH && length <= limits.settingLength;
  const { data: match } = useQuery({
    queryKey: ['setting-match', setting],
    queryFn: () => storyApi.matchSetting(setting),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });

  if (!isEnabled || !match) return null;
  const labels = [match.situationLabel, match.locationLabel].filter(Boolean);
  return labels.length > 0 ? (
    <Notice kind="success" message={`We’ll write about: ${labels.join(' · ')}`} />
  ) : (
    <Notice message="We don’t have a story for that yet. Pick a moment, or tap Create for an adventure from your hero’s interests." />
  );
}
