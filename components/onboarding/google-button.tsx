import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { useAppDispatch } from "@/hooks/use-store";
import type { GoogleSignIn } from "@/lib/device/device-services";
import { api } from "@/lib/store/api/api";
import { signIn } from "@/lib/store/session/session-thunks";

export function GoogleButton({ googleSignIn }: { googleSignIn: GoogleSignIn }) {
  const dispatch = useAppDispatch();
  const [exchangeToken] = api.useSignInWithGoogleMutation();
  const { run, isBusy } = useAction(async () => {
    const idToken = await googleSignIn.requestIdToken();
    if (!idToken) return;
    await dispatch(signIn(await exchangeToken({ googleSignInRequest: { idToken } }).unwrap()));
  });
  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-border" />
        <Text variant="caption">or</Text>
        <View className="h-px flex-1 bg-border" />
      </View>
      <Button
        label="Continue with Google"
        icon="logo-google"
        variant="secondary"
        needsConnection
        isBusy={isBusy}
        onPress={run}
      />
    </>
  );
}
