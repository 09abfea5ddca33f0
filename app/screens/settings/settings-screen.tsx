import { useNavigation } from "@react-navigation/native";

import { AccountSection } from "@/components/settings/account-section";
import { AppearanceRow } from "@/components/settings/appearance-row";
import { NotificationSection } from "@/components/settings/notification-section";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { BackHeader, LargeHeader } from "@/components/ui/header";
import { Row, RowGroup } from "@/components/ui/row";
import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { Section } from "@/components/ui/section";
import { useCurrentUser } from "@/hooks/use-current-user";
import { getAccountStage } from "@/lib/domain/account-stage";
import { formatClassAndBoard } from "@/lib/domain/doubt-labels";
import { formatCount, joinDetails } from "@/lib/domain/text";

/** A tab for an active account, and a pushed screen for a pending or suspended one. */
export function SettingsScreen() {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const stage = getAccountStage(user);
  const summary =
    user.role === "student"
      ? joinDetails("Student", formatClassAndBoard(user))
      : joinDetails("Expert", formatCount(user.subjects.length, "subject"));

  return (
    <Screen
      header={
        stage === "active" ? <LargeHeader title="Settings" /> : <BackHeader title="Settings" />
      }
    >
      <ScrollBody>
        <Card>
          <CardHeading
            title={user.displayName}
            caption={summary}
            leading={<Avatar name={user.displayName} />}
            trailing={
              stage !== "suspended" && (
                <Button
                  label="Edit profile"
                  variant="link"
                  size="small"
                  onPress={() => navigation.navigate("EditProfile")}
                />
              )
            }
          />
        </Card>
        <NotificationSection />
        <Section title="App">
          <RowGroup>
            <AppearanceRow />
            {stage === "active" && (
              <Row
                icon="ban-outline"
                label="Blocked people"
                onPress={() => navigation.navigate("BlockedPeople")}
              />
            )}
            <Row
              icon="shield-checkmark-outline"
              label="Safety and privacy"
              onPress={() => navigation.navigate("Safety")}
            />
          </RowGroup>
        </Section>
        <AccountSection />
      </ScrollBody>
    </Screen>
  );
}
