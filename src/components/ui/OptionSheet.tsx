import type { ReactElement } from 'react';

import type { IconName } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

interface SheetOption<Value> {
  value: Value;
  label: string;
  subtitle?: string;
  icon?: IconName;
}

interface OptionSheetProps<Value> {
  visible: boolean;
  title: string;
  options: readonly SheetOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A sheet that picks one option and then closes. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.subtitle}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => {
              onChange(option.value);
              sheetProps.onClose();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
