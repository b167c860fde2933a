import { FlatList } from 'react-native';

import { OptionRow } from '@/components/ui/option-row';
import { Sheet, sheetContentStyle } from '@/components/ui/sheet';
import type { Option } from '@/constants/story-options';

const MAX_UNVIRTUALIZED_OPTION_COUNT = 12;

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** Picks one option and closes. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>) {
  const isVirtualized = options.length > MAX_UNVIRTUALIZED_OPTION_COUNT;
  const renderOption = ({ value: optionValue, ...rowProps }: Option<Value>) => (
    <OptionRow
      key={String(optionValue)}
      {...rowProps}
      isSelected={optionValue === value}
      onPress={() => {
        onChange(optionValue);
        onClose();
      }}
    />
  );

  return (
    <Sheet title={title} onClose={onClose} hasOwnScroll={isVirtualized}>
      {isVirtualized ? (
        <FlatList
          data={options}
          keyExtractor={(option) => String(option.value)}
          renderItem={({ item }) => renderOption(item)}
          contentContainerStyle={sheetContentStyle}
        />
      ) : (
        options.map(renderOption)
      )}
    </Sheet>
  );
}
