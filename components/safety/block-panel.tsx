import { Confirmation } from "@/components/ui/confirmation";
import { useSuccessToast } from "@/hooks/use-success-toast";
import { api } from "@/lib/store/api/api";

interface BlockPanelProps {
  userId: string;
  name: string;
  onClose: () => void;
}

export function BlockPanel({ userId, name, onClose }: BlockPanelProps) {
  const showSuccess = useSuccessToast();
  const [blockUser] = api.useBlockUserMutation();

  async function confirmBlock() {
    await blockUser({ blockedId: userId }).unwrap();
    showSuccess(`${name} is blocked.`);
  }

  return (
    <Confirmation
      icon="ban"
      title={`Block ${name}?`}
      message="Your chats and homework together close, shared doubts go back to the queue, and you won’t be matched again. You can undo this in Settings."
      confirmLabel="Block"
      needsConnection
      onConfirm={confirmBlock}
      onClose={onClose}
    />
  );
}
