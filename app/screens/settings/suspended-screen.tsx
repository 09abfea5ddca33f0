import type { ScreenProps } from "@/app/navigation/routes";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { StatusMessage } from "@/components/ui/status-message";

export function SuspendedScreen({ navigation }: ScreenProps<"Suspended">) {
  return (
    <Screen>
      <ScrollBody
        footer={
          <Button
            label="Settings"
            variant="secondary"
            onPress={() => navigation.navigate("Settings")}
          />
        }
      >
        <StatusMessage
          icon="lock-closed"
          title="Your account is suspended"
          message="You can’t use doubts, chats or homework for now. If the Samjho team lifts this, the app opens again by itself."
        >
          <Button
            label="Read our safety rules"
            variant="soft"
            onPress={() => navigation.navigate("Safety")}
          />
        </StatusMessage>
      </ScrollBody>
    </Screen>
  );
}
