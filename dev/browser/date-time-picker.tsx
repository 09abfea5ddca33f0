import type { DateTimePickerProps } from "@/lib/device/device-services";
import { format } from "date-fns/format";

export function DateTimePicker({ mode, value, onChange }: DateTimePickerProps) {
  const parts = { date: format(value, "yyyy-MM-dd"), time: format(value, "HH:mm") };

  function changePart(text: string) {
    if (text) {
      onChange(new Date(mode === "date" ? `${text}T${parts.time}` : `${parts.date}T${text}`));
    }
  }

  return (
    <input
      type={mode}
      aria-label={`Deadline ${mode}`}
      value={parts[mode]}
      onChange={(event) => changePart(event.target.value)}
      className="h-control rounded-control border border-primary bg-background px-stack font-regular text-foreground"
    />
  );
}
