import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { useFormatter } from '@/hooks/use-formatter';
import { useServices } from '@/hooks/use-services';
import type { DateTimePickerProps } from '@/services/services';

import { ActionRow } from './action-row';
import type { IconName } from './icon';

type Props = DateTimePickerProps & { icon: IconName; isOpen: boolean; onOpen: () => void };

export function DateTimeRow({ icon, isOpen, onOpen, ...pickerProps }: Props): ReactElement {
  const { DateTimePicker } = useServices();
  const { formatDayName, formatTime } = useFormatter();
  const { mode, label, value, onClose } = pickerProps;

  function openPicker(): void {
    Keyboard.dismiss();
    onOpen();
  }

  return (
    <View>
      <ActionRow
        icon={icon}
        title={label}
        value={mode === 'date' ? formatDayName(value) : formatTime(value)}
        isExpanded={isOpen}
        onPress={isOpen ? onClose : openPicker}
      />
      {isOpen && <DateTimePicker {...pickerProps} />}
    </View>
  );
}
