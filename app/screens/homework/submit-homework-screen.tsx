import type { ScreenProps } from "@/app/navigation/routes";
import { SubmissionForm } from "@/components/homework/submission-form";
import { BackHeader } from "@/components/ui/header";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { api } from "@/lib/store/api/api";

export function SubmitHomeworkScreen({ route }: ScreenProps<"SubmitHomework">) {
  const { homeworkId, outboxClientId } = route.params;
  const query = api.useGetHomeworkQuery({ homeworkId });
  return (
    <Screen
      header={<BackHeader variant="close" title="Your work" caption={query.currentData?.title} />}
    >
      <QueryView query={query} resourceName="this homework">
        {(homework) => <SubmissionForm homework={homework} outboxClientId={outboxClientId} />}
      </QueryView>
    </Screen>
  );
}
