import { zodResolver } from "@hookform/resolvers/zod";
import { useIsFocused } from "@react-navigation/native";
import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { StatusBar } from "expo-status-bar";
import { useForm } from "react-hook-form";
import { useWindowDimensions, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { ScreenProps } from "@/app/navigation/routes";
import { GoogleButton } from "@/components/onboarding/google-button";
import { WelcomeHero } from "@/components/onboarding/welcome-hero";
import { OnlineButton } from "@/components/ui/online-button";
import { KEYBOARD_CLEARANCE } from "@/components/ui/scroll-body";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useFormSubmit } from "@/hooks/use-form-submit";
import { useServices } from "@/hooks/use-services";
import { emailFormSchema, RESEND_DELAY_SECONDS } from "@/lib/domain/forms/sign-in-forms";
import { joinDetails } from "@/lib/domain/text";
import { zBoard } from "@/lib/generated/zod.gen";
import { api } from "@/lib/store/api/api";

const MIN_HEIGHT_FOR_ILLUSTRATION = 720;

export function WelcomeScreen({ navigation }: ScreenProps<"Welcome">) {
  const { googleSignIn } = useServices();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const [requestCode, lastRequest] = api.useRequestCodeMutation();
  const form = useForm({ defaultValues: { email: "" }, resolver: zodResolver(emailFormSchema) });
  const submit = useFormSubmit(form, async ({ email }) => {
    // The server would refuse a second request, and the code that it just sent is still valid.
    const hasRecentCode =
      lastRequest.isSuccess &&
      lastRequest.originalArgs?.codeRequest.email === email &&
      differenceInSeconds(new Date(), lastRequest.fulfilledTimeStamp) < RESEND_DELAY_SECONDS;
    if (!hasRecentCode) await requestCode({ codeRequest: { email } }).unwrap();
    navigation.navigate("VerifyCode", { email });
  });

  return (
    <KeyboardAwareScrollView
      bounces={false}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
    >
      {isFocused && <StatusBar style="light" />}
      <WelcomeHero hasIllustration={height >= MIN_HEIGHT_FOR_ILLUSTRATION} />
      <View className="-mt-7 gap-3 rounded-t-sheet bg-background p-6">
        <TextField
          control={form.control}
          name="email"
          label="Email"
          placeholder="you@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={() => submit.run()}
        />
        <OnlineButton
          label="Send code"
          action="sign in"
          isBusy={submit.isBusy}
          onPress={submit.run}
        />
        {googleSignIn && <GoogleButton googleSignIn={googleSignIn} />}
        <Text variant="caption" className="text-center">
          {joinDetails(...zBoard.options)}
        </Text>
      </View>
    </KeyboardAwareScrollView>
  );
}
