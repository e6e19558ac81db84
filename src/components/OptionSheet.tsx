import type { ReactNode } from 'react';

import { BottomSheet } from './BottomSheet';
import { RadioRow } from './RadioRow';
import type { Option } from './SegmentedControl';
import { Column } from './Stack';

interface OptionSheetProps<Value> {
  title: string;
  subtitle?: string;
  options: Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
  footer?: ReactNode;
  /** Shown above the options. */
  children?: ReactNode;
}

/** A sheet that selects one of several values. */
export function OptionSheet<Value>({
  options,
  value,
  onSelect,
  children,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <BottomSheet {...sheetProps}>
      {children}
      <Column role="radiogroup" aria-label={sheetProps.title} gap={8}>
        {options.map(option => (
          <RadioRow
            key={String(option.value)}
            title={option.label}
            isSelected={option.value === value}
            onPress={() => onSelect(option.value)}
          />
        ))}
      </Column>
    </BottomSheet>
  );
}
