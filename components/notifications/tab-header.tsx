import { useNavigation } from "@react-navigation/native";

import { LargeHeader } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { api } from "@/lib/store/api/api";

interface TabHeaderProps {
  title: string;
  caption?: string;
  hasSearch?: boolean;
}

/** A tab's header, with the bell. */
export function TabHeader({ hasSearch = false, ...props }: TabHeaderProps) {
  const navigation = useNavigation();
  const unreadCount = api.useGetCountsQuery().data?.unreadNotifications ?? 0;
  return (
    <LargeHeader {...props}>
      {hasSearch && (
        <IconButton
          icon="search-outline"
          label="Search"
          onPress={() => navigation.navigate("Search")}
        />
      )}
      <IconButton
        icon="notifications-outline"
        label={`Notifications, ${unreadCount} unread`}
        badgeCount={unreadCount}
        onPress={() => navigation.navigate("Notifications")}
      />
    </LargeHeader>
  );
}
