import { useNavigation } from "@react-navigation/native";

import type { NotificationResponse } from "@/lib/generated/types.gen";
import { api } from "@/lib/store/api/api";

/** Returns a function that marks a notification as read and shows its target. */
export function useOpenNotification(): (notification: NotificationResponse) => void {
  const navigation = useNavigation();
  const [markRead] = api.useMarkNotificationReadMutation();

  return ({ id, read, targetType, targetId }) => {
    if (!read) void markRead({ notificationId: id });
    switch (targetType) {
      case "doubt":
        navigation.navigate("DoubtDetail", { doubtId: targetId });
        break;
      case "chat":
        navigation.navigate("Chat", { chatId: targetId });
        break;
      case "homework":
        navigation.navigate("HomeworkDetail", { homeworkId: targetId });
        break;
      case "account":
        navigation.navigate("Tabs", { screen: "Queue" }, { pop: true });
        break;
    }
  };
}
