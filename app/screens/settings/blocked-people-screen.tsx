import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { BackHeader } from "@/components/ui/header";
import { OfflineHint } from "@/components/ui/offline-hint";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { StatusMessage } from "@/components/ui/status-message";
import { useAction } from "@/hooks/use-action";
import { useSuccessToast } from "@/hooks/use-success-toast";
import type { BlockedUserResponse } from "@/lib/generated/types.gen";
import { api } from "@/lib/store/api/api";

export function BlockedPeopleScreen() {
  const query = api.useListBlockedUserPagesInfiniteQuery(undefined);
  return (
    <Screen header={<BackHeader title="Blocked people" />}>
      <PagedList
        query={query}
        resourceName="this list"
        skeleton="rows"
        renderItem={(user) => <BlockedUserCard key={user.id} user={user} />}
        emptyState={
          <StatusMessage
            icon="shield-checkmark"
            title="You haven’t blocked anyone"
            message="If someone makes you uncomfortable, block them from the menu in a chat or doubt."
          />
        }
      />
    </Screen>
  );
}

function BlockedUserCard({ user }: { user: BlockedUserResponse }) {
  const showSuccess = useSuccessToast();
  const [unblockUser] = api.useUnblockUserMutation();
  const unblock = useAction(async () => {
    await unblockUser({ blockedId: user.id }).unwrap();
    showSuccess(`${user.displayName} is unblocked.`);
  });
  return (
    <Card>
      <CardHeading
        title={user.displayName}
        caption="Can’t reach you"
        leading={<Avatar name={user.displayName} />}
        trailing={
          <Button
            label="Unblock"
            variant="soft"
            size="small"
            needsConnection
            isBusy={unblock.isBusy}
            onPress={unblock.run}
          />
        }
      />
      <OfflineHint action="unblock" />
    </Card>
  );
}
