import { useState } from "react";
import { Keyboard, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { Field } from "@/components/ui/field";
import { useNow } from "@/hooks/use-now";
import { useServices } from "@/hooks/use-services";
import type { DateTimePickerProps } from "@/lib/device/device-services";
import { DEADLINE_PRESETS, getPresetDeadline } from "@/lib/domain/deadlines";
import { formatDate, formatTime } from "@/lib/domain/time-format";

type PickerMode = DateTimePickerProps["mode"];

interface DeadlineFieldProps {
  value: string;
  error: string | undefined;
  onChange: (dueAt: string) => void;
}

export function DeadlineField({ value, error, onChange }: DeadlineFieldProps) {
  const { DateTimePicker } = useServices();
  const now = useNow();
  const [mode, setMode] = useState<PickerMode | null>(null);

  function togglePicker(nextMode: PickerMode) {
    Keyboard.dismiss();
    setMode(nextMode === mode ? null : nextMode);
  }

  return (
    <Field label="Deadline" error={error}>
      <ChipGroup>
        {DEADLINE_PRESETS.map(({ label, dayCount }) => {
          const dueAt = getPresetDeadline(now, dayCount);
          return (
            <Chip
              key={label}
              label={label}
              isSelected={dueAt === value}
              onPress={() => onChange(dueAt)}
            />
          );
        })}
      </ChipGroup>
      <View className="flex-row gap-2">
        <Button
          label={formatDate(value)}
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
    </Field>
  );
}
