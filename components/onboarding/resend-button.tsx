import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { useState } from "react";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { useNow } from "@/hooks/use-now";
import { useSuccessToast } from "@/hooks/use-success-toast";
import { RESEND_DELAY_SECONDS } from "@/lib/domain/forms/sign-in-forms";
import { formatTimer } from "@/lib/domain/time-format";
import { api } from "@/lib/store/api/api";

export function ResendButton({ email, onResent }: { email: string; onResent: () => void }) {
  const now = useNow(1000);
  const showSuccess = useSuccessToast();
  const [sentAt, setSentAt] = useState(now);
  const [requestCode] = api.useRequestCodeMutation();
  const resend = useAction(async () => {
    await requestCode({ codeRequest: { email } }).unwrap();
    setSentAt(new Date());
    showSuccess("We sent a new code.");
    onResent();
  });

  const remainingSeconds = RESEND_DELAY_SECONDS - differenceInSeconds(now, sentAt);
  if (remainingSeconds > 0) {
    return (
      <Text variant="caption" className="text-center">
        Send a new code in {formatTimer(remainingSeconds)}
      </Text>
    );
  }
  return (
    <Button
      label="Send a new code"
      variant="link"
      size="small"
      isBusy={resend.isBusy}
      onPress={resend.run}
    />
  );
}
