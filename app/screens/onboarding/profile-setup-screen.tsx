import type { ScreenProps } from "@/app/navigation/routes";
import { ProfileForm } from "@/components/profile/profile-form";
import { BackHeader } from "@/components/ui/header";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";

export function ProfileSetupScreen({ route }: ScreenProps<"ProfileSetup">) {
  const { role } = route.params;
  return (
    <Screen header={<BackHeader />}>
      <ProfileForm
        role={role}
        submitLabel={role === "student" ? "Start asking" : "Apply as an expert"}
      >
        <ProgressBar fraction={1} />
        <Text role="heading" variant="display" className="py-1">
          About you
        </Text>
      </ProfileForm>
    </Screen>
  );
}
