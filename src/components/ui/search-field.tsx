import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { useLayout } from '@/hooks/use-layout';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const { hasLargeText } = useLayout();
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={hasLargeText ? 'Search' : label}
      icon="search"
      value={value}
      onChangeText={onChangeText}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label="Clear search"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
