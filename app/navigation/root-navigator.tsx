import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import type { PropsWithChildren } from "react";

import { Stack } from "@/app/navigation/routes";
import { TabNavigator } from "@/app/navigation/tab-navigator";
import { ChatScreen } from "@/app/screens/chat/chat-screen";
import { AskDoubtScreen } from "@/app/screens/doubts/ask-doubt-screen";
import { ComposeSolutionScreen } from "@/app/screens/doubts/compose-solution-screen";
import { DoubtDetailScreen } from "@/app/screens/doubts/doubt-detail-screen";
import { QueuedDoubtScreen } from "@/app/screens/doubts/queued-doubt-screen";
import { SearchScreen } from "@/app/screens/doubts/search-screen";
import { HomeworkDetailScreen } from "@/app/screens/homework/homework-detail-screen";
import { ReviewSubmissionScreen } from "@/app/screens/homework/review-submission-screen";
import { SetHomeworkScreen } from "@/app/screens/homework/set-homework-screen";
import { SubmitHomeworkScreen } from "@/app/screens/homework/submit-homework-screen";
import { NotificationsScreen } from "@/app/screens/notifications/notifications-screen";
import { PendingApprovalScreen } from "@/app/screens/onboarding/pending-approval-screen";
import { ProfileSetupScreen } from "@/app/screens/onboarding/profile-setup-screen";
import { RoleChoiceScreen } from "@/app/screens/onboarding/role-choice-screen";
import { VerifyCodeScreen } from "@/app/screens/onboarding/verify-code-screen";
import { WelcomeScreen } from "@/app/screens/onboarding/welcome-screen";
import { BlockedPeopleScreen } from "@/app/screens/settings/blocked-people-screen";
import { EditProfileScreen } from "@/app/screens/settings/edit-profile-screen";
import { SafetyScreen } from "@/app/screens/settings/safety-screen";
import { SettingsScreen } from "@/app/screens/settings/settings-screen";
import { SuspendedScreen } from "@/app/screens/settings/suspended-screen";
import { useAppSelector } from "@/hooks/use-store";
import { useTheme } from "@/hooks/use-theme";
import { getAccountStage } from "@/lib/domain/account-stage";
import { api } from "@/lib/store/api/api";

const STATUS_POLL_INTERVAL_MS = 10_000;

export function RootNavigator({ children }: PropsWithChildren) {
  const { scheme, colors } = useTheme();
  const userId = useAppSelector((state) => state.session.user?.id);
  const stage = useAppSelector((state) => getAccountStage(state.session.user));
  const isRestricted = stage === "pending" || stage === "suspended";
  api.useGetCurrentUserQuery(undefined, {
    skip: stage === "signed_out",
    pollingInterval: isRestricted ? STATUS_POLL_INTERVAL_MS : 0,
  });
  const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      key={`${String(userId)}-${stage}`}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      {/* From iOS 26, the default swipe-back would compete with a drag on the seek bar. */}
      <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        {stage === "signed_out" && (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
          </>
        )}
        {stage === "needs_profile" && (
          <>
            <Stack.Screen name="RoleChoice" component={RoleChoiceScreen} />
            <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
          </>
        )}
        {stage === "pending" && (
          <Stack.Screen name="PendingApproval" component={PendingApprovalScreen} />
        )}
        {stage === "suspended" && <Stack.Screen name="Suspended" component={SuspendedScreen} />}
        {isRestricted && <Stack.Screen name="Settings" component={SettingsScreen} />}
        {stage === "active" && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="AskDoubt" component={AskDoubtScreen} />
            <Stack.Screen name="QueuedDoubt" component={QueuedDoubtScreen} />
            <Stack.Screen name="DoubtDetail" component={DoubtDetailScreen} />
            <Stack.Screen name="ComposeSolution" component={ComposeSolutionScreen} />
            <Stack.Screen name="Chat" component={ChatScreen} />
            <Stack.Screen name="Search" component={SearchScreen} />
            <Stack.Screen name="Notifications" component={NotificationsScreen} />
            <Stack.Screen name="HomeworkDetail" component={HomeworkDetailScreen} />
            <Stack.Screen name="SubmitHomework" component={SubmitHomeworkScreen} />
            <Stack.Screen name="SetHomework" component={SetHomeworkScreen} />
            <Stack.Screen name="ReviewSubmission" component={ReviewSubmissionScreen} />
            <Stack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
          </>
        )}
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="Safety" component={SafetyScreen} />
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}
