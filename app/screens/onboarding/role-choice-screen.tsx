import { useState } from "react";
import { Pressable } from "react-native";

import type { ScreenProps } from "@/app/navigation/routes";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { mergeClasses } from "@/components/ui/class-names";
import { BackHeader } from "@/components/ui/header";
import { IconTile } from "@/components/ui/icon-tile";
import { ProgressBar } from "@/components/ui/progress-bar";
import { RadioMark } from "@/components/ui/radio-mark";
import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { useAppDispatch } from "@/hooks/use-store";
import { signOut } from "@/lib/store/session/session-thunks";

const ROLE_OPTIONS = [
  {
    role: "student",
    icon: "school",
    title: "I’m a student",
    caption: "Ask doubts and hand in homework",
  },
  {
    role: "expert",
    icon: "ribbon",
    title: "I’m an expert",
    caption: "Solve doubts in my subjects",
  },
] as const;

export function RoleChoiceScreen({ navigation }: ScreenProps<"RoleChoice">) {
  const dispatch = useAppDispatch();
  const [selectedRole, setSelectedRole] = useState<"student" | "expert">("student");
  const returnToWelcome = useAction(() => dispatch(signOut()));

  return (
    <Screen header={<BackHeader onBack={returnToWelcome.run} />}>
      <ScrollBody
        footer={
          <Button
            label="Continue"
            onPress={() => navigation.navigate("ProfileSetup", { role: selectedRole })}
          />
        }
      >
        <ProgressBar fraction={0.5} />
        <Text role="heading" variant="display" className="py-1">
          {"How will you\nuse Samjho?"}
        </Text>
        {ROLE_OPTIONS.map(({ role, icon, title, caption }) => (
          <Pressable
            key={role}
            role="radio"
            aria-checked={role === selectedRole}
            onPress={() => setSelectedRole(role)}
            className="active:opacity-70"
          >
            <Card
              className={mergeClasses(
                "border-2 py-5",
                role === selectedRole && "border-primary bg-background",
              )}
            >
              <CardHeading
                title={title}
                caption={caption}
                leading={<IconTile icon={icon} color="accent" />}
                trailing={<RadioMark isSelected={role === selectedRole} />}
              />
            </Card>
          </Pressable>
        ))}
        <Text variant="caption" className="text-center">
          You can’t change this later.
        </Text>
      </ScrollBody>
    </Screen>
  );
}
