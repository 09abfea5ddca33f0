import { ReasonSheet } from "@/components/doubt-detail/reason-sheet";
import { Button } from "@/components/ui/button";
import { Confirmation } from "@/components/ui/confirmation";
import { Sheet } from "@/components/ui/sheet";
import { useClaimDoubt } from "@/hooks/use-claim-doubt";
import { useDisclosure } from "@/hooks/use-disclosure";
import { useSuccessToast } from "@/hooks/use-success-toast";
import { api } from "@/lib/store/api/api";

interface TransitionButtonProps {
  doubtId: string;
}

export function ClaimButton({ doubtId }: TransitionButtonProps) {
  const claim = useClaimDoubt(doubtId);
  return (
    <Button
      label="Claim"
      className="grow"
      needsConnection
      isBusy={claim.isBusy}
      onPress={claim.run}
    />
  );
}

export function CancelButton({ doubtId }: TransitionButtonProps) {
  const sheet = useDisclosure();
  const showSuccess = useSuccessToast();
  const [cancelDoubt] = api.useCancelDoubtMutation();

  async function confirmCancellation() {
    await cancelDoubt({ doubtId }).unwrap();
    showSuccess("Doubt cancelled.");
  }

  return (
    <>
      <Button
        label="Cancel doubt"
        variant="secondary"
        className="grow"
        needsConnection
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet label="Cancel doubt" onClose={sheet.close}>
          <Confirmation
            icon="close-circle"
            title="Cancel this doubt?"
            message="It leaves the queue and no expert will answer it. You can’t undo this."
            confirmLabel="Yes, cancel it"
            onConfirm={confirmCancellation}
            onClose={sheet.close}
          />
        </Sheet>
      )}
    </>
  );
}

export function ReleaseButton({ doubtId }: TransitionButtonProps) {
  const sheet = useDisclosure();
  const [releaseDoubt] = api.useReleaseDoubtMutation();
  return (
    <>
      <Button
        label="Release"
        variant="secondary"
        className="grow"
        needsConnection
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ReasonSheet
          doubtId={doubtId}
          title="Release this doubt?"
          message="It goes back to the queue and you lose the chat. The student sees your reason."
          confirmLabel="Release doubt"
          successMessage="Released to the queue."
          onConfirm={(body) => releaseDoubt({ doubtId, body }).unwrap()}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

export function ReopenButton({ doubtId }: TransitionButtonProps) {
  const sheet = useDisclosure();
  const [reopenDoubt] = api.useReopenDoubtMutation();
  return (
    <>
      <Button
        label="Mark unresolved / Reopen"
        variant="secondary"
        className="flex-[100] px-2"
        needsConnection
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ReasonSheet
          doubtId={doubtId}
          title="Still stuck?"
          message="Tell your expert which step doesn’t make sense. You can reopen a doubt twice."
          confirmLabel="Reopen doubt"
          successMessage="Doubt reopened."
          onConfirm={(body) => reopenDoubt({ doubtId, body }).unwrap()}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
