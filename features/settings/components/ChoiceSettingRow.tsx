import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { NavigationRow } from '@/shared/components/list/NavigationRow';
import { RadioRow } from '@/shared/components/list/RadioRow';
import { BottomSheet } from '@/shared/components/overlay/BottomSheet';

interface ChoiceSettingRowProps<Value extends string> {
  label: string;
  icon: LucideIcon;
  values: readonly Value[];
  names: Record<Value, string>;
  descriptions?: Record<Value, string>;
  selectedValue: Value;
  onChange: (value: Value) => void;
}

/** A row that shows a setting's value and opens a sheet of the choices. */
export function ChoiceSettingRow<Value extends string>(
  props: ChoiceSettingRowProps<Value>,
): ReactElement {
  const { label, icon, values, names, descriptions, selectedValue, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <NavigationRow
        label={label}
        icon={icon}
        value={names[selectedValue]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={label} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" collapsable={false} aria-label={label}>
            {values.map((value) => (
              <RadioRow
                key={value}
                label={names[value]}
                description={descriptions?.[value]}
                isSelected={value === selectedValue}
                onPress={() => {
                  onChange(value);
                  setIsOpen(false);
                }}
              />
            ))}
          </View>
        </BottomSheet>
      )}
    </>
  );
}
