import { Button } from "@/components/ui/button";
import { ConfirmationSheet } from "@/components/ui/confirmation";
import { useDisclosure } from "@/hooks/use-disclosure";
import type { DraftControls } from "@/hooks/use-draft-form";

export function ClearDraftButton({ draft }: { draft: DraftControls }) {
  const sheet = useDisclosure();
  return (
    <>
      {draft.isSaved && <Button label="Clear" variant="link" size="small" onPress={sheet.open} />}
      {sheet.isOpen && (
        <ConfirmationSheet
          icon="trash"
          title="Start again?"
          message="Everything in this draft will be deleted."
          confirmLabel="Clear draft"
          onConfirm={draft.discard}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
