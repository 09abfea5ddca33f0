import type { ScreenProps } from "@/app/navigation/routes";
import { HomeworkFooter } from "@/components/homework/homework-footer";
import { HomeworkOutcome } from "@/components/homework/homework-outcome";
import { InstructionsSection } from "@/components/homework/instructions-section";
import { SubmissionList } from "@/components/homework/submission-list";
import { OutboxItemDetail } from "@/components/outbox/outbox-item-detail";
import { buildPersonOptions, buildReportOption } from "@/components/safety/menu-options";
import { BackHeader } from "@/components/ui/header";
import { Notice } from "@/components/ui/notice";
import { OptionsMenu } from "@/components/ui/options-menu";
import { getVisibleData, QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { Section } from "@/components/ui/section";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useMarkTargetRead } from "@/hooks/use-mark-target-read";
import { useAppSelector } from "@/hooks/use-store";
import { joinDetails } from "@/lib/domain/text";
import type { HomeworkResponse } from "@/lib/generated/types.gen";
import { api } from "@/lib/store/api/api";
import { selectQueuedSubmission } from "@/lib/store/outbox/outbox-thunks";

export function HomeworkDetailScreen({ route }: ScreenProps<"HomeworkDetail">) {
  const { homeworkId } = route.params;
  const query = api.useGetHomeworkQuery({ homeworkId });
  const queuedSubmission = useAppSelector((state) => selectQueuedSubmission(state, homeworkId));
  const loadedHomework = getVisibleData(query);
  useMarkTargetRead(homeworkId);

  return (
    <Screen
      header={
        loadedHomework ? (
          <HomeworkHeader homework={loadedHomework} />
        ) : (
          <BackHeader title="Homework" />
        )
      }
    >
      <QueryView query={query} resourceName="this homework">
        {(homework) => (
          <ScrollBody
            footer={homework.allowedActions.length > 0 && <HomeworkFooter homework={homework} />}
          >
            <HomeworkOutcome homework={homework} />
            {queuedSubmission && (
              <Section title="Not sent yet">
                <Notice
                  icon="time-outline"
                  tone="warning"
                  message="Your work counts from when it reaches us."
                />
                <OutboxItemDetail item={queuedSubmission} />
              </Section>
            )}
            <SubmissionList homework={homework} />
            <InstructionsSection homework={homework} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

function HomeworkHeader({ homework }: { homework: HomeworkResponse }) {
  const isStudent = useCurrentUser().role === "student";
  const partnerId = isStudent ? homework.expertId : homework.studentId;
  const partnerName = isStudent ? homework.expertName : homework.studentName;
  return (
    <BackHeader
      title={homework.title}
      caption={joinDetails(homework.subjectName, `${isStudent ? "from" : "for"} ${partnerName}`)}
    >
      <OptionsMenu
        options={[
          buildReportOption("this homework", "homework", homework.id),
          ...buildPersonOptions(partnerId, partnerName),
        ]}
      />
    </BackHeader>
  );
}
