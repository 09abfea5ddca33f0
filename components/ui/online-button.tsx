import { Button, type ButtonProps } from "@/components/ui/button";
import { OfflineHint } from "@/components/ui/offline-hint";

/** A button that is disabled offline, under a line that says why. */
export function OnlineButton({ action, ...props }: ButtonProps & { action: string }) {
  return (
    <>
      <OfflineHint action={action} />
      <Button needsConnection {...props} />
    </>
  );
}
