import type { ScreenProps } from "@/app/navigation/routes";
import { ReviewForm } from "@/components/homework/review-form";
import { BackHeader } from "@/components/ui/header";
import { Pill } from "@/components/ui/pill";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { useSuccessToast } from "@/hooks/use-success-toast";
import { flattenPages } from "@/lib/domain/pages";
import { joinDetails } from "@/lib/domain/text";
import { api } from "@/lib/store/api/api";

export function ReviewSubmissionScreen({ navigation, route }: ScreenProps<"ReviewSubmission">) {
  const { homeworkId } = route.params;
  const showSuccess = useSuccessToast();
  const query = api.useGetHomeworkQuery({ homeworkId });
  const { data: unreviewed } = api.useListHomeworkPagesInfiniteQuery({ needsReview: true });
  const submission = query.currentData?.submissions[0];

  function showNextSubmission() {
    const nextHomework = flattenPages(unreviewed).find(({ id }) => id !== homeworkId);
    showSuccess(
      nextHomework ? "Reviewed. Here’s the next one." : "Reviewed. That was the last one.",
    );
    if (nextHomework) navigation.setParams({ homeworkId: nextHomework.id });
    else navigation.popTo("Tabs", { screen: "Homework" });
  }

  return (
    <Screen
      header={
        <BackHeader
          title="Review"
          caption={
            query.currentData && joinDetails(query.currentData.studentName, query.currentData.title)
          }
        >
          {submission && (
            <Pill
              label={submission.late ? "Late" : "On time"}
              tone={submission.late ? "error" : "success"}
            />
          )}
        </BackHeader>
      }
    >
      <QueryView query={query} resourceName="this work">
        {(homework) =>
          submission && (
            <ReviewForm
              key={homework.id}
              homework={homework}
              submission={submission}
              onReviewed={showNextSubmission}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
