import type { ScreenProps } from "@/app/navigation/routes";
import { ProfileForm } from "@/components/profile/profile-form";
import { BackHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useSuccessToast } from "@/hooks/use-success-toast";

export function EditProfileScreen({ navigation }: ScreenProps<"EditProfile">) {
  const { role } = useCurrentUser();
  const showSuccess = useSuccessToast();

  function finishEditing() {
    showSuccess("Profile saved.");
    navigation.goBack();
  }

  return (
    <Screen header={<BackHeader title="Edit profile" />}>
      <ProfileForm
        role={role === "student" ? "student" : "expert"}
        submitLabel="Save changes"
        onSaved={finishEditing}
      />
    </Screen>
  );
}
