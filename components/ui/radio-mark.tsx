import { Icon } from "@/components/ui/icon";

export function RadioMark({ isSelected }: { isSelected: boolean }) {
  return (
    <Icon
      name={isSelected ? "checkmark-circle" : "ellipse-outline"}
      size={24}
      color={isSelected ? "accent" : "muted"}
    />
  );
}
