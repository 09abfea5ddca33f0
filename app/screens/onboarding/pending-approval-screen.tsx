import { View } from "react-native";

import type { ScreenProps } from "@/app/navigation/routes";
import { Button } from "@/components/ui/button";
import { LargeHeader } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { Pill } from "@/components/ui/pill";
import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { StatusMessage } from "@/components/ui/status-message";
import { getSubjectStyle } from "@/constants/subject-styles";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useSubjects } from "@/hooks/use-subjects";
import { getShortName } from "@/lib/domain/text";

export function PendingApprovalScreen({ navigation }: ScreenProps<"PendingApproval">) {
  const user = useCurrentUser();
  const subjects = useSubjects(user.subjects);
  return (
    <Screen
      header={
        <LargeHeader caption="Expert account" title={`Hi, ${getShortName(user.displayName)}`}>
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => navigation.navigate("Settings")}
          />
        </LargeHeader>
      }
    >
      <ScrollBody
        footer={
          <Button
            label="Edit profile"
            variant="secondary"
            onPress={() => navigation.navigate("EditProfile")}
          />
        }
      >
        <StatusMessage
          icon="hourglass"
          badges={user.subjects.map(getSubjectStyle)}
          title="Pending approval"
          message="We check every expert before they meet students. This page opens your queue as soon as you’re approved."
        >
          <View className="flex-row flex-wrap justify-center gap-2">
            {subjects.map(({ id, name }) => (
              <Pill key={id} label={name} icon={getSubjectStyle(id).icon} tone="accent" />
            ))}
            {user.boardsServed.map((board) => (
              <Pill key={board} label={board} tone="neutral" />
            ))}
          </View>
        </StatusMessage>
      </ScrollBody>
    </Screen>
  );
}
