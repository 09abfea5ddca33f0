import { zodResolver } from "@hookform/resolvers/zod";
import type { PropsWithChildren } from "react";
import { useForm } from "react-hook-form";

import { ExpertFields } from "@/components/profile/expert-fields";
import { StudentFields } from "@/components/profile/student-fields";
import { OnlineButton } from "@/components/ui/online-button";
import { ScrollBody } from "@/components/ui/scroll-body";
import { TextField } from "@/components/ui/text-field";
import { UnsavedChangesGuard } from "@/components/ui/unsaved-changes-guard";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useFormSubmit } from "@/hooks/use-form-submit";
import { profileFormSchema, type ProfileValues } from "@/lib/domain/forms/profile-form";
import { api } from "@/lib/store/api/api";

interface ProfileFormProps extends PropsWithChildren {
  role: "student" | "expert";
  submitLabel: string;
  onSaved?: () => void;
}

/** `children` are shown above the fields. */
export function ProfileForm({ role, submitLabel, onSaved, children }: ProfileFormProps) {
  const { displayName, board, classLevel, subjects, boardsServed } = useCurrentUser();
  const [saveProfile] = api.useSaveProfileMutation();
  const form = useForm<ProfileValues>({
    resolver: zodResolver(profileFormSchema),
    defaultValues:
      role === "student"
        ? { role, displayName, board: board ?? undefined, classLevel: classLevel ?? undefined }
        : { role, displayName, subjects, boardsServed },
  });
  const submit = useFormSubmit(form, async (body) => {
    await saveProfile({ body }).unwrap();
    onSaved?.();
  });

  return (
    <ScrollBody
      footer={
        <OnlineButton
          label={submitLabel}
          action="save your profile"
          isBusy={submit.isBusy}
          onPress={submit.run}
        />
      }
    >
      {children}
      <TextField
        control={form.control}
        name="displayName"
        label="Display name"
        hint={`${role === "student" ? "Experts" : "Students"} see this name, never your email.`}
        autoComplete="name"
        autoCapitalize="words"
      />
      {role === "student" ? (
        <StudentFields control={form.control} />
      ) : (
        <ExpertFields control={form.control} />
      )}
      <UnsavedChangesGuard isEnabled={form.formState.isDirty && !submit.isBusy} />
    </ScrollBody>
  );
}
