import { NotificationCard } from "@/components/notifications/notification-card";
import { Button } from "@/components/ui/button";
import { BackHeader } from "@/components/ui/header";
import { OfflineHint } from "@/components/ui/offline-hint";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { StatusMessage } from "@/components/ui/status-message";
import { useAction } from "@/hooks/use-action";
import { useIsOnline } from "@/hooks/use-is-online";
import { useNow } from "@/hooks/use-now";
import { formatDay } from "@/lib/domain/time-format";
import { api } from "@/lib/store/api/api";

export function NotificationsScreen() {
  const now = useNow();
  const isOnline = useIsOnline();
  const query = api.useListNotificationPagesInfiniteQuery(undefined);
  const unreadCount = api.useGetCountsQuery().data?.unreadNotifications ?? 0;
  const [markAllRead] = api.useMarkAllNotificationsReadMutation();
  const { run, isBusy } = useAction(() => markAllRead({}).unwrap());

  return (
    <Screen
      header={
        <BackHeader
          title="Notifications"
          caption={unreadCount > 0 ? `${unreadCount} unread` : undefined}
        >
          {unreadCount > 0 && (
            <Button
              label="Mark all read"
              variant="link"
              size="small"
              needsConnection
              isDisabled={isBusy}
              onPress={run}
            />
          )}
        </BackHeader>
      }
    >
      <PagedList
        query={query}
        resourceName="your notifications"
        skeleton="rows"
        header={!isOnline && unreadCount > 0 && <OfflineHint action="mark these as read" />}
        renderItem={(notification) => <NotificationCard notification={notification} />}
        getSectionTitle={({ createdAt }) => formatDay(createdAt, now)}
        emptyState={
          <StatusMessage
            icon="notifications"
            title="Nothing new"
            message="Updates on doubts, chats and homework will show up here."
          />
        }
      />
    </Screen>
  );
}
