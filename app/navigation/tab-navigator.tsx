import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import type { TabParamList } from "@/app/navigation/routes";
import { TabBar } from "@/app/navigation/tab-bar";
import { AnalyticsScreen } from "@/app/screens/analytics/analytics-screen";
import { AssignedScreen } from "@/app/screens/doubts/assigned-screen";
import { HomeScreen } from "@/app/screens/doubts/home-screen";
import { QueueScreen } from "@/app/screens/doubts/queue-screen";
import { SavedScreen } from "@/app/screens/doubts/saved-screen";
import { HomeworkListScreen } from "@/app/screens/homework/homework-list-screen";
import { SettingsScreen } from "@/app/screens/settings/settings-screen";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useNotificationPresses } from "@/hooks/use-notification-presses";
import { usePickerRouteRestoration } from "@/hooks/use-picker-route-restoration";
import { api } from "@/lib/store/api/api";

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const isStudent = useCurrentUser().role === "student";
  useNotificationPresses();
  usePickerRouteRestoration();
  // Loaded now, so that the first doubt can be asked offline.
  api.useListSubjectsQuery();

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} hasCameraButton={isStudent} />}
    >
      {isStudent ? (
        <>
          <Tab.Screen name="Home" component={HomeScreen} />
          <Tab.Screen name="Homework" component={HomeworkListScreen} />
          {/* Mounted at once, because loading it stores the bookmarks for offline use. */}
          <Tab.Screen name="Saved" component={SavedScreen} options={{ lazy: false }} />
        </>
      ) : (
        <>
          <Tab.Screen name="Queue" component={QueueScreen} />
          <Tab.Screen name="Assigned" component={AssignedScreen} />
          <Tab.Screen name="Homework" component={HomeworkListScreen} />
          <Tab.Screen name="Analytics" component={AnalyticsScreen} />
        </>
      )}
      <Tab.Screen name="SettingsTab" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
