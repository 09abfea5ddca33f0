import { render } from "@testing-library/react-native";

import { DateTimePicker } from "@/lib/device/expo/date-time-picker";

interface NativePickerProps {
  mode: string;
  onValueChange: (event: object, date: Date) => void;
}

const mockShowPicker = jest.fn<null, [NativePickerProps]>(() => null);

// iOS renders the component. Android opens a dialog.
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: (props: NativePickerProps) => mockShowPicker(props),
  DateTimePickerAndroid: { open: (props: NativePickerProps) => mockShowPicker(props) },
}));

it.each(["date", "time"] as const)("reports the %s that the user picks", (mode) => {
  const onChange = jest.fn();
  const pickedDate = new Date("2027-01-20T12:30:00Z");
  render(<DateTimePicker mode={mode} value={new Date()} onChange={onChange} onClose={jest.fn()} />);

  mockShowPicker.mock.calls
    .find(([props]) => props.mode === mode)?.[0]
    .onValueChange({}, pickedDate);

  expect(onChange).toHaveBeenCalledWith(pickedDate);
});
