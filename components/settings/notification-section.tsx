import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { OfflineHint } from "@/components/ui/offline-hint";
import { RowGroup, ToggleRow } from "@/components/ui/row";
import { Section } from "@/components/ui/section";
import { useAction } from "@/hooks/use-action";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useIsOnline } from "@/hooks/use-is-online";
import { usePushPermission } from "@/hooks/use-push-permission";
import { useServices } from "@/hooks/use-services";
import type { NotificationSettings } from "@/lib/generated/types.gen";
import { zNotificationSettings } from "@/lib/generated/zod.gen";
import { api } from "@/lib/store/api/api";

const TOGGLES = [
  { name: "pushEnabled", icon: "notifications-outline", label: "Push notifications" },
  { name: "doubtNotificationsEnabled", icon: "help-circle-outline", label: "Doubt updates" },
  { name: "chatNotificationsEnabled", icon: "chatbubble-outline", label: "Chat messages" },
  { name: "homeworkNotificationsEnabled", icon: "document-text-outline", label: "Homework" },
  { name: "emailNotificationsEnabled", icon: "mail-outline", label: "Email what I miss" },
] as const;

export function NotificationSection() {
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const { system } = useServices();
  const { permission, requestPermission } = usePushPermission();
  const [saveSettings, { isLoading, originalArgs }] = api.useSaveNotificationSettingsMutation();
  // The switch moves at once, and moves back if saving fails.
  const settings = isLoading && originalArgs ? originalArgs.notificationSettings : user;

  const toggle = useAction(async (name: keyof NotificationSettings) => {
    const isOn = !settings[name];
    await saveSettings({
      notificationSettings: zNotificationSettings.parse({ ...settings, [name]: isOn }),
    }).unwrap();
    if (name === "pushEnabled" && isOn) await requestPermission();
  });

  return (
    <Section title="Notifications">
      {permission === "denied" && (
        <Notice
          icon="notifications-off-outline"
          tone="warning"
          message="Your phone blocks Samjho’s notifications."
        >
          <Button label="Open Settings" variant="link" size="small" onPress={system.openSettings} />
        </Notice>
      )}
      <RowGroup>
        {TOGGLES.map(({ name, icon, label }) => (
          <ToggleRow
            key={name}
            icon={icon}
            label={label}
            isOn={settings[name]}
            disabled={!isOnline}
            onPress={() => toggle.run(name)}
          />
        ))}
      </RowGroup>
      <OfflineHint action="change these" />
    </Section>
  );
}
