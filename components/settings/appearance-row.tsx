import { RadioMark } from "@/components/ui/radio-mark";
import { Row, RowGroup } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { useDisclosure } from "@/hooks/use-disclosure";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import type { ThemePreference } from "@/lib/device/device-services";
import { saveThemePreference } from "@/lib/store/device/theme-thunks";

const OPTIONS = [
  { value: "system", icon: "phone-portrait-outline", label: "System" },
  { value: "light", icon: "sunny-outline", label: "Light" },
  { value: "dark", icon: "moon-outline", label: "Dark" },
] as const;

export function AppearanceRow() {
  const dispatch = useAppDispatch();
  const sheet = useDisclosure();
  const preference = useAppSelector((state) => state.device.themePreference);
  const select = useAction((value: ThemePreference) => {
    sheet.close();
    return dispatch(saveThemePreference(value));
  });

  return (
    <>
      <Row icon="moon-outline" label="Appearance" onPress={sheet.open}>
        <Text variant="caption">{OPTIONS.find(({ value }) => value === preference)?.label}</Text>
      </Row>
      {sheet.isOpen && (
        <Sheet label="Appearance" onClose={sheet.close}>
          <Text role="heading" variant="title">
            Appearance
          </Text>
          <RowGroup>
            {OPTIONS.map(({ value, icon, label }) => (
              <Row
                key={value}
                role="radio"
                hasChevron={false}
                aria-checked={value === preference}
                icon={icon}
                label={label}
                onPress={() => select.run(value)}
              >
                <RadioMark isSelected={value === preference} />
              </Row>
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
