import type { NavigatorScreenParams } from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from "@react-navigation/native-stack";

export type TabParamList = Record<
  "Home" | "Queue" | "Assigned" | "Homework" | "Saved" | "Analytics" | "SettingsTab",
  undefined
>;

type StackParamList = {
  Welcome: undefined;
  VerifyCode: { email: string };
  RoleChoice: undefined;
  ProfileSetup: { role: "student" | "expert" };
  PendingApproval: undefined;
  Suspended: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `outboxClientId` names a queued doubt to edit. */
  AskDoubt: { shouldOpenCamera?: boolean; outboxClientId?: string } | undefined;
  QueuedDoubt: { clientId: string };
  DoubtDetail: { doubtId: string };
  ComposeSolution: { doubtId: string };
  Chat: { chatId: string };
  Search: undefined;
  Notifications: undefined;
  HomeworkDetail: { homeworkId: string };
  SubmitHomework: { homeworkId: string; outboxClientId?: string };
  SetHomework: { studentId: string; studentName: string; subjectId: string } | undefined;
  ReviewSubmission: { homeworkId: string };
  Settings: undefined;
  EditProfile: undefined;
  BlockedPeople: undefined;
  Safety: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export const Stack = createNativeStackNavigator<StackParamList>();
type RootStack = typeof Stack;

// Types `useNavigation` everywhere, without an import from this layer.
declare module "@react-navigation/core" {
  interface RootNavigator extends RootStack {}
}
