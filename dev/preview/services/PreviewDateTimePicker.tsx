import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { DateTimePickerProps } from '@/services/types';

export function PreviewDateTimePicker(props: DateTimePickerProps) {
  const { title, mode, onConfirm, onCancel } = props;
  const [value, setValue] = useState(props.value);
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" isDisabled={!value} onPress={() => onConfirm(value)} />}
    >
      <input
        type={mode}
        aria-label="Picker value"
        value={value}
        onChange={(event) => setValue(event.target.value)}
        style={{ padding: 12, fontSize: 18 }}
      />
    </Sheet>
  );
}
