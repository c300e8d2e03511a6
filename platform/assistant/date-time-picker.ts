import { DateTimePickerAndroid, type AndroidNativeProps } from '@react-native-community/datetimepicker';

import type { DateTimePicker } from '@/lib/services/assistant/date-time-picker';

function openPicker(options: AndroidNativeProps): Promise<number | null> {
  return new Promise((resolve, reject) =>
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, date) => resolve(date.getTime()),
      onDismiss: () => resolve(null),
      onError: reject,
    }),
  );
}

export const dateTimePicker: DateTimePicker = {
  pickDate: (timestamp) => openPicker({ mode: 'date', value: new Date(timestamp), minimumDate: new Date() }),
  pickTime: (timestamp) => openPicker({ mode: 'time', value: new Date(timestamp) }),
};
