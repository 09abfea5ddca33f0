import type { Control } from "react-hook-form";

import { Chip, ChipGroup } from "@/components/ui/chip";
import { ChoiceField } from "@/components/ui/choice-field";
import { NumberGrid } from "@/components/ui/number-grid";
import type { ProfileValues } from "@/lib/domain/forms/profile-form";
import { LIMITS } from "@/lib/domain/limits";
import { zBoard } from "@/lib/generated/zod.gen";

export function StudentFields({ control }: { control: Control<ProfileValues> }) {
  return (
    <>
      <ChoiceField control={control} name="board" label="Board">
        {({ value, onChange }) => (
          <ChipGroup>
            {zBoard.options.map((option) => (
              <Chip
                key={option}
                label={option}
                isSelected={option === value}
                onPress={() => onChange(option)}
              />
            ))}
          </ChipGroup>
        )}
      </ChoiceField>
      <ChoiceField control={control} name="classLevel" label="Class">
        {(choice) => <NumberGrid label="Class" min={1} max={LIMITS.classLevel} {...choice} />}
      </ChoiceField>
    </>
  );
}
