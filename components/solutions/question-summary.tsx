import { Pressable } from "react-native";

import { QuestionBody } from "@/components/doubt-detail/question-body";
import { Thumbnail } from "@/components/media/image";
import { SolutionList } from "@/components/solutions/solution-list";
import { SubjectTile } from "@/components/subjects/subject-tile";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { Icon } from "@/components/ui/icon";
import { useDisclosure } from "@/hooks/use-disclosure";
import { formatCount, getShortName, joinDetails } from "@/lib/domain/text";
import type { DoubtResponse } from "@/lib/generated/types.gen";

/** The question and any earlier solutions, folded to one row until opened. */
export function QuestionSummary({ doubt }: { doubt: DoubtResponse }) {
  const { isOpen, toggle } = useDisclosure();
  const [thumbnailId] = doubt.imageIds;
  return (
    <Card className="bg-background">
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={toggle}
        className="active:opacity-70"
      >
        <CardHeading
          title={doubt.title}
          caption={joinDetails(
            getShortName(doubt.studentName),
            thumbnailId && formatCount(doubt.imageIds.length, "photo"),
            doubt.voiceId && "voice note",
          )}
          leading={
            thumbnailId ? (
              <Thumbnail mediaId={thumbnailId} />
            ) : (
              <SubjectTile subjectId={doubt.subjectId} />
            )
          }
          trailing={<Icon name={isOpen ? "chevron-up" : "chevron-down"} />}
        />
      </Pressable>
      {isOpen && (
        <>
          <QuestionBody doubt={doubt} />
          <SolutionList doubt={doubt} />
        </>
      )}
    </Card>
  );
}
