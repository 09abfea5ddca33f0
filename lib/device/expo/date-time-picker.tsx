import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

import type { DateTimePickerProps } from "@/lib/device/device-services";

export const DateTimePicker = Platform.OS === "android" ? AndroidDialog : IosSpinner;

function IosSpinner({ mode, value, onChange }: DateTimePickerProps) {
  return (
    <NativeDateTimePicker
      display="spinner"
      mode={mode}
      value={value}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

function AndroidDialog({ mode, value, onChange, onClose }: DateTimePickerProps) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (_event, date) => {
        onChange(date);
        onClose();
      },
      onDismiss: onClose,
      onError: (error) => {
        console.error(error);
        onClose();
      },
    });
  });
  useEffect(() => openDialog(), [mode]);
  return null;
}
