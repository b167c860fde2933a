import { getHeroFirstName } from '@/components/profile/child-form';
import { Notice } from '@/components/ui/notice';
import { normalizeText } from '@/utils/text';

interface HeroNameNoticeProps {
  name: string;
  keepsWholeName: boolean;
  onChange: (keepsWholeName: boolean) => void;
}

/** Draws nothing for a name of one word. */
export function HeroNameNotice({ name, keepsWholeName, onChange }: HeroNameNoticeProps) {
  if (!normalizeText(name).includes(' ')) return null;
  return (
    <Notice
      icon="book"
      message={`Stories will say: ${getHeroFirstName(name, keepsWholeName)}`}
      action={{
        label: keepsWholeName ? 'Use the first word' : 'Keep the whole name',
        onPress: () => onChange(!keepsWholeName),
      }}
    />
  );
}
