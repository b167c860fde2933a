import { OptionRow } from '@/components/ui/option-row';
import type { PictogramName } from '@/constants/pictogram-images';
import { useLayout } from '@/hooks/use-layout';

interface CatalogRowProps {
  label: string;
  description: string;
  pictogram?: PictogramName;
  isSelected: boolean;
  isLocked: boolean;
  onPress: () => void;
}

/** A theme or a skill. A locked one is a button, because it opens the Paywall and selects nothing. */
export function CatalogRow({ isLocked, isSelected, pictogram, ...rest }: CatalogRowProps) {
  const { hasLargeText } = useLayout();
  const props = { ...rest, pictogram: hasLargeText ? undefined : pictogram };
  if (!isLocked) return <OptionRow {...props} isSelected={isSelected} />;
  return (
    <OptionRow
      {...props}
      aria-label={`${props.label}, ${props.description}, locked, needs Counselor Pro`}
      trailingIcon="lock-closed"
    />
  );
}
