import { ConfirmationSheet } from "@/components/ui/confirmation";
import { useServices } from "@/hooks/use-services";

export function MicrophoneSheet({ onClose }: { onClose: () => void }) {
  const { system } = useServices();
  return (
    <ConfirmationSheet
      icon="mic-off"
      title="Allow the microphone to record"
      message="Samjho only listens while you record a voice note. You can still type your doubt or add photos."
      confirmLabel="Open Settings"
      isDestructive={false}
      onConfirm={system.openSettings}
      onClose={onClose}
    />
  );
}
