import { useState } from "react";
import { Keyboard, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { useNow } from "@/hooks/use-now";
import { useServices } from "@/hooks/use-services";
import type { DateTimePickerProps } from "@/lib/device/device-services";
import type { DeadlinePreset } from "@/lib/domain/deadlines";
import { formatDate, formatTime } from "@/lib/domain/time-format";

type PickerMode = DateTimePickerProps["mode"];

interface DeadlinePickerProps {
  value: string;
  presets: DeadlinePreset[];
  onChange: (dueAt: string) => void;
}

export function DeadlinePicker({ value, presets, onChange }: DeadlinePickerProps) {
  const { DateTimePicker } = useServices();
  const now = useNow();
  const [mode, setMode] = useState<PickerMode | null>(null);

  function togglePicker(nextMode: PickerMode) {
    Keyboard.dismiss();
    setMode(nextMode === mode ? null : nextMode);
  }

  return (
    <>
      <ChipGroup>
        {presets.map(({ label, dueAt }) => (
          <Chip
            key={label}
            label={label}
            isSelected={dueAt === value}
            onPress={() => onChange(dueAt)}
          />
        ))}
      </ChipGroup>
      <View className="flex-row gap-2">
        <Button
          label={formatDate(value, now)}
          icon="calendar-outline"
          variant={mode === "date" ? "soft" : "secondary"}
          className="shrink grow"
          onPress={() => togglePicker("date")}
        />
        <Button
          label={formatTime(value)}
          icon="time-outline"
          variant={mode === "time" ? "soft" : "secondary"}
          onPress={() => togglePicker("time")}
        />
      </View>
      {mode && (
        <DateTimePicker
          mode={mode}
          value={new Date(value)}
          onChange={(date) => onChange(date.toISOString())}
          onClose={() => setMode(null)}
        />
      )}
    </>
  );
}
