import { useState } from 'react';

import { Icon, type IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { OptionSheet } from '@/components/ui/option-sheet';
import { getOptionLabel, type Option } from '@/constants/story-options';

interface OptionSettingProps<Value> {
  title: string;
  icon: IconName;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Chevron() {
  return <Icon name="chevron-forward" size={20} color="mutedText" />;
}

export function OptionSetting<Value>({ icon, ...props }: OptionSettingProps<Value>) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        label={props.title}
        description={getOptionLabel(props.options, props.value)}
        trailing={<Chevron />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <OptionSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
