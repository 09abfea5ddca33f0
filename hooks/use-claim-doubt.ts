import { useAction } from "@/hooks/use-action";
import { useServices } from "@/hooks/use-services";
import { useSuccessToast } from "@/hooks/use-success-toast";
import { api } from "@/lib/store/api/api";

export function useClaimDoubt(doubtId: string, onClaimed?: () => void) {
  const { pushSender } = useServices();
  const showSuccess = useSuccessToast();
  const [claimDoubt] = api.useClaimDoubtMutation();

  return useAction(async () => {
    await claimDoubt({ doubtId }).unwrap();
    showSuccess("Claimed. You have 24 h to solve it.");
    onClaimed?.();
    await pushSender.register();
  });
}
