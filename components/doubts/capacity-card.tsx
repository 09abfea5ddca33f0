import { View } from "react-native";

import { mergeClasses } from "@/components/ui/class-names";
import { HeroCard } from "@/components/ui/hero-card";
import { formatCount } from "@/lib/domain/text";
import type { CountsResponse } from "@/lib/generated/types.gen";

export function CapacityCard({ counts }: { counts: CountsResponse }) {
  const {
    doubts: { assigned },
    maxAssignedDoubts,
  } = counts;
  const freeCount = maxAssignedDoubts - assigned;
  return (
    <HeroCard
      title={`You’re holding ${assigned}\u00A0of\u00A0${maxAssignedDoubts}`}
      caption={
        freeCount > 0
          ? `Room for ${formatCount(freeCount, "more doubt")}`
          : "Solve or release one to claim more"
      }
    >
      <View aria-hidden className="flex-row gap-1">
        {Array.from({ length: maxAssignedDoubts }, (_, index) => (
          <View
            key={index}
            className={mergeClasses(
              "h-8 w-3 rounded-full",
              index < assigned ? "bg-white" : "bg-white/30",
            )}
          />
        ))}
      </View>
    </HeroCard>
  );
}
