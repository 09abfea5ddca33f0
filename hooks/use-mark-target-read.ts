import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import { useAppSelector } from "@/hooks/use-store";
import { api } from "@/lib/store/api/api";

/** Marks the notifications about `targetId` as read while the user is looking at it. */
export function useMarkTargetRead(targetId: string): void {
  const isFocused = useIsFocused();
  const isActive = useAppSelector(({ device }) => device.isForeground && device.isOnline);
  const unreadCount = api.useGetCountsQuery().data?.unreadNotifications ?? 0;
  const [markRead] = api.useMarkAllNotificationsReadMutation();

  useEffect(() => {
    if (isFocused && isActive && unreadCount > 0) void markRead({ targetId });
  }, [isFocused, isActive, unreadCount, markRead, targetId]);
}
