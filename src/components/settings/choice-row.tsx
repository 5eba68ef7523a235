import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';

import { ChoiceSheet } from '@/components/ui/choice-sheet';
import { ListRow } from '@/components/ui/list-row';

interface ChoiceRowProps<Value> {
  icon: LucideIcon;
  label: string;
  options: { value: Value; label: string; description?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A settings row that shows its current option and opens a sheet with the others. */
export function ChoiceRow<Value>({ icon, label, options, value, onChange }: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
