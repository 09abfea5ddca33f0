import type { ScreenProps } from "@/app/navigation/routes";
import { BookmarkButton } from "@/components/doubt-detail/bookmark-button";
import { DoubtFooter } from "@/components/doubt-detail/doubt-footer";
import { DoubtMenu } from "@/components/doubt-detail/doubt-menu";
import { PartnerCard } from "@/components/doubt-detail/partner-card";
import { QuestionBody } from "@/components/doubt-detail/question-body";
import { RatingCard } from "@/components/doubt-detail/rating-card";
import { StageTracker } from "@/components/doubt-detail/stage-tracker";
import { StatusNotice } from "@/components/doubt-detail/status-notice";
import { Timeline } from "@/components/doubt-detail/timeline";
import { SolutionList } from "@/components/solutions/solution-list";
import { Button } from "@/components/ui/button";
import { BackHeader } from "@/components/ui/header";
import { getVisibleData, QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { Text } from "@/components/ui/text";
import { useMarkTargetRead } from "@/hooks/use-mark-target-read";
import { useScrollTarget } from "@/hooks/use-scroll-target";
import { formatClassAndBoard } from "@/lib/domain/doubt-labels";
import type { DoubtResponse } from "@/lib/generated/types.gen";
import { api } from "@/lib/store/api/api";

/** A longer question pushes the solution off the screen. */
const LONG_QUESTION_LENGTH = 300;

export function DoubtDetailScreen({ route }: ScreenProps<"DoubtDetail">) {
  const { doubtId } = route.params;
  const query = api.useGetDoubtQuery({ doubtId });
  const loadedDoubt = getVisibleData(query);
  useMarkTargetRead(doubtId);

  return (
    <Screen
      header={
        <BackHeader
          title={loadedDoubt?.subjectName ?? "Doubt"}
          caption={loadedDoubt && formatClassAndBoard(loadedDoubt)}
        >
          {loadedDoubt && <BookmarkButton doubt={loadedDoubt} />}
          {loadedDoubt && <DoubtMenu doubt={loadedDoubt} />}
        </BackHeader>
      }
    >
      <QueryView query={query} resourceName="this doubt">
        {(doubt) => (
          <ScrollBody
            key={doubt.id}
            footer={doubt.status !== "cancelled" && <DoubtFooter doubt={doubt} />}
          >
            <DoubtContent doubt={doubt} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

function DoubtContent({ doubt }: { doubt: DoubtResponse }) {
  const [solutionRef, scrollToSolution] = useScrollTarget();
  const isQuestionLong = doubt.images.length > 0 || doubt.text.length > LONG_QUESTION_LENGTH;
  return (
    <>
      {doubt.status !== "cancelled" && <StageTracker doubt={doubt} />}
      <StatusNotice doubt={doubt} />
      {doubt.status === "solved" && isQuestionLong && (
        <Button
          label="Go to the solution"
          icon="arrow-down"
          variant="soft"
          size="small"
          onPress={scrollToSolution}
        />
      )}
      <Text role="heading" variant="title" selectable>
        {doubt.title}
      </Text>
      <QuestionBody doubt={doubt} />
      <PartnerCard doubt={doubt} />
      <SolutionList ref={solutionRef} doubt={doubt} />
      <RatingCard doubt={doubt} />
      <Timeline doubt={doubt} />
    </>
  );
}
