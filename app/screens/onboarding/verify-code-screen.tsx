import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";

import type { ScreenProps } from "@/app/navigation/routes";
import { CodeInput } from "@/components/onboarding/code-input";
import { ResendButton } from "@/components/onboarding/resend-button";
import { Button } from "@/components/ui/button";
import { BackHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { Text } from "@/components/ui/text";
import { useFormSubmit } from "@/hooks/use-form-submit";
import { useAppDispatch } from "@/hooks/use-store";
import { CODE_LENGTH, codeFormSchema } from "@/lib/domain/forms/sign-in-forms";
import { api } from "@/lib/store/api/api";
import { signIn } from "@/lib/store/session/session-thunks";

export function VerifyCodeScreen({ route }: ScreenProps<"VerifyCode">) {
  const { email } = route.params;
  const dispatch = useAppDispatch();
  const [verifyCode] = api.useVerifyCodeMutation();
  const form = useForm({
    defaultValues: { code: "" },
    resolver: zodResolver(codeFormSchema),
    reValidateMode: "onSubmit",
  });
  const { field, fieldState } = useController({ control: form.control, name: "code" });
  const submit = useFormSubmit(form, async ({ code }) => {
    await dispatch(signIn(await verifyCode({ verifyRequest: { email, code } }).unwrap()));
  });

  function changeCode(code: string) {
    // A seventh digit leaves the code as it is, and must not use up an attempt.
    if (code === field.value) return;
    field.onChange(code);
    form.clearErrors();
    if (code.length === CODE_LENGTH) submit.run();
  }

  return (
    <Screen header={<BackHeader />}>
      <ScrollBody>
        <Text role="heading" variant="display">
          Check your email
        </Text>
        <Text color="muted">
          {`Enter the ${CODE_LENGTH}-digit code we sent to\n`}
          <Text className="font-bold">{email}</Text>
        </Text>
        <CodeInput value={field.value} error={fieldState.error?.message} onChange={changeCode} />
        <Button label="Verify" isBusy={submit.isBusy} onPress={submit.run} />
        <ResendButton email={email} onResent={() => form.reset()} />
      </ScrollBody>
    </Screen>
  );
}
