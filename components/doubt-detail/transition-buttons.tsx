import { ReasonSheet } from "@/components/doubt-detail/reason-sheet";
import { Button, type ButtonProps } from "@/components/ui/button";
import { ConfirmationSheet } from "@/components/ui/confirmation";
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
        <ConfirmationSheet
          icon="close-circle"
          title="Cancel this doubt?"
          message="It leaves the queue and no expert will answer it. You can’t undo this."
          confirmLabel="Yes, cancel it"
          onConfirm={confirmCancellation}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

export function ReasonButton({
  doubtId,
  action,
  ...props
}: TransitionButtonProps & { action: "release" | "reopen" } & Pick<
    ButtonProps,
    "label" | "className"
  >) {
  const sheet = useDisclosure();
  return (
    <>
      <Button variant="secondary" needsConnection onPress={sheet.open} {...props} />
      {sheet.isOpen && <ReasonSheet doubtId={doubtId} action={action} onClose={sheet.close} />}
    </>
  );
}
