import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { useFieldArray } from "react-hook-form";

import type { ScreenProps } from "@/app/navigation/routes";
import { StatusNotice } from "@/components/doubt-detail/status-notice";
import { AddBlockButtons } from "@/components/solutions/add-block-buttons";
import { BlockEditor } from "@/components/solutions/block-editor";
import { QuestionSummary } from "@/components/solutions/question-summary";
import { SolutionPreview } from "@/components/solutions/solution-preview";
import { Button } from "@/components/ui/button";
import { BackHeader } from "@/components/ui/header";
import { Notice } from "@/components/ui/notice";
import { OnlineButton } from "@/components/ui/online-button";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { useDisclosure } from "@/hooks/use-disclosure";
import { useDraftForm } from "@/hooks/use-draft-form";
import { useFormSubmit } from "@/hooks/use-form-submit";
import { useAppDispatch } from "@/hooks/use-store";
import { useSuccessToast } from "@/hooks/use-success-toast";
import { draftKeys } from "@/lib/domain/draft-keys";
import { solutionDraftSchema, solutionFormSchema } from "@/lib/domain/forms/solution-form";
import { LIMITS } from "@/lib/domain/limits";
import { api } from "@/lib/store/api/api";
import { publishSolution } from "@/lib/store/expert-thunks";

export function ComposeSolutionScreen({ navigation, route }: ScreenProps<"ComposeSolution">) {
  const { doubtId } = route.params;
  const dispatch = useAppDispatch();
  const showSuccess = useSuccessToast();
  const preview = useDisclosure();
  const query = api.useGetDoubtQuery({ doubtId });
  const { form, draft } = useDraftForm({
    draftKey: draftKeys.forSolution(doubtId),
    draftSchema: solutionDraftSchema,
    resolver: zodResolver(solutionFormSchema),
    defaultValues: { draftId: randomUUID(), blocks: [] },
  });
  const blocks = useFieldArray({ control: form.control, name: "blocks" });
  const publish = useFormSubmit(form, async (values) => {
    await dispatch(publishSolution(doubtId, values));
    draft.clear();
    showSuccess("Solution published.");
    navigation.popTo("DoubtDetail", { doubtId });
  });

  const photos = query.currentData?.images.filter((image) => image.isAvailable) ?? [];
  const isEmpty = blocks.fields.length === 0;
  const remainingCount = LIMITS.blockCount - blocks.fields.length;

  return (
    <Screen
      header={
        <BackHeader title="Solution" caption={draft.isSaved ? "Draft saved" : undefined}>
          {!isEmpty && (
            <Button label="Preview" variant="link" size="small" onPress={preview.open} />
          )}
        </BackHeader>
      }
    >
      <QueryView query={query} resourceName="this doubt">
        {(doubt) => (
          <ScrollBody
            footer={
              <OnlineButton
                label="Publish"
                icon="checkmark-circle"
                action="publish"
                isDisabled={isEmpty}
                isBusy={publish.isBusy}
                onPress={publish.run}
              />
            }
          >
            <QuestionSummary doubt={doubt} />
            <StatusNotice doubt={doubt} />
            {isEmpty && (
              <Notice
                icon="layers-outline"
                message="Build your answer step by step. Add at least one block to publish."
              />
            )}
            {blocks.fields.map((block, index) => (
              <BlockEditor
                key={block.id}
                control={form.control}
                blocks={blocks}
                block={block}
                index={index}
                photos={photos}
              />
            ))}
            {remainingCount > 0 ? (
              <AddBlockButtons
                doubtId={doubtId}
                photos={photos}
                remainingCount={remainingCount}
                onAdd={blocks.append}
              />
            ) : (
              <Notice
                icon="layers-outline"
                message={`A solution can have ${LIMITS.blockCount} blocks.`}
              />
            )}
          </ScrollBody>
        )}
      </QueryView>
      {preview.isOpen && (
        <SolutionPreview blocks={form.getValues("blocks")} onClose={preview.close} />
      )}
    </Screen>
  );
}
