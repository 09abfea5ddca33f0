import { Chip, ChipRow } from "@/components/ui/chip";
import { DOUBT_STATUS_LABELS } from "@/lib/domain/doubt-labels";
import type { DoubtStatus } from "@/lib/generated/types.gen";
import { zDoubtStatus } from "@/lib/generated/zod.gen";
import { api } from "@/lib/store/api/api";

interface StatusFilterProps {
  value: DoubtStatus | undefined;
  onChange: (status: DoubtStatus | undefined) => void;
}

export function StatusFilter({ value, onChange }: StatusFilterProps) {
  const counts = api.useGetCountsQuery().data?.doubts;
  const totalCount = counts && Object.values(counts).reduce((sum, count) => sum + count);
  return (
    <ChipRow>
      <Chip
        label={formatLabel("All", totalCount)}
        isSelected={value === undefined}
        onPress={() => onChange(undefined)}
      />
      {zDoubtStatus.options.map((status) => (
        <Chip
          key={status}
          label={formatLabel(DOUBT_STATUS_LABELS[status], counts?.[status])}
          isSelected={status === value}
          onPress={() => onChange(status)}
        />
      ))}
    </ChipRow>
  );
}

function formatLabel(name: string, count: number | undefined): string {
  return count ? `${name} ${count}` : name;
}
