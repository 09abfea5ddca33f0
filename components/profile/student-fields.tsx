import { type Control, useController } from "react-hook-form";

import { Chip, ChipGroup } from "@/components/ui/chip";
import { Field } from "@/components/ui/field";
import { NumberGrid } from "@/components/ui/number-grid";
import type { ProfileValues } from "@/lib/domain/forms/profile-form";
import { LIMITS } from "@/lib/domain/limits";
import { zBoard } from "@/lib/generated/zod.gen";

export function StudentFields({ control }: { control: Control<ProfileValues> }) {
  const board = useController({ control, name: "board" });
  const classLevel = useController({ control, name: "classLevel" });
  return (
    <>
      <Field label="Board" error={board.fieldState.error?.message}>
        <ChipGroup>
          {zBoard.options.map((option) => (
            <Chip
              key={option}
              label={option}
              isSelected={option === board.field.value}
              onPress={() => board.field.onChange(option)}
            />
          ))}
        </ChipGroup>
      </Field>
      <Field label="Class" error={classLevel.fieldState.error?.message}>
        <NumberGrid
          label="Class"
          min={1}
          max={LIMITS.classLevel}
          value={classLevel.field.value}
          onChange={classLevel.field.onChange}
        />
      </Field>
    </>
  );
}
