import type { Ref } from "react";
import { View } from "react-native";

import { DoubtStatusPill } from "@/components/doubts/doubt-status-pill";
import { DrawingBlock } from "@/components/drawing/drawing-block";
import { MathText } from "@/components/math/math-text";
import { ImageList } from "@/components/media/image-list";
import { SolutionCard } from "@/components/solutions/solution-card";
import { Pill } from "@/components/ui/pill";
import { formatInterval } from "@/lib/domain/time-format";
import type { BlockResponse, DoubtResponse } from "@/lib/generated/types.gen";

/** The current solution, followed by those from before a reopen. */
export function SolutionList({ ref, doubt }: { ref?: Ref<View>; doubt: DoubtResponse }) {
  if (!doubt.solution) return null;
  return (
    <View ref={ref} className="gap-stack">
      {[doubt.solution, ...doubt.earlierSolutions].map((solution, index) => (
        <SolutionCard
          key={solution.id}
          expertName={solution.expertName}
          caption={`Answered in ${formatInterval(doubt.createdAt, solution.publishedAt)}`}
          badge={
            index === 0 && doubt.status === "solved" ? (
              <DoubtStatusPill status="solved" />
            ) : (
              <Pill label="Earlier" tone="neutral" />
            )
          }
        >
          {solution.blocks.map((block) => (
            <PublishedBlock key={block.id} block={block} />
          ))}
        </SolutionCard>
      ))}
    </View>
  );
}

function PublishedBlock({ block }: { block: BlockResponse }) {
  if (!block.media) return <MathText text={block.text ?? ""} />;
  if (block.type === "drawing") return <DrawingBlock blockId={block.id} image={block.media} />;
  return <ImageList images={[block.media]} label="Solution photo" />;
}
