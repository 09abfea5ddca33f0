import { ConfirmationSheet } from "@/components/ui/confirmation";
import { Row, RowGroup } from "@/components/ui/row";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useDisclosure } from "@/hooks/use-disclosure";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { formatCount } from "@/lib/domain/text";
import { selectPendingMessages } from "@/lib/store/chat/chat-slice";
import { selectOutboxItems } from "@/lib/store/outbox/outbox-slice";
import { deleteAccount, signOut } from "@/lib/store/session/session-thunks";

export function AccountSection() {
  const dispatch = useAppDispatch();
  const { email } = useCurrentUser();
  const signOutSheet = useDisclosure();
  const deletionSheet = useDisclosure();
  const unsentCount = useAppSelector(
    (state) => selectOutboxItems(state).length + selectPendingMessages(state).length,
  );
  const signOutMessage =
    unsentCount > 0
      ? `You have ${formatCount(unsentCount, "unsent item")}. Signing out deletes unsent work and drafts from this phone.`
      : "Your drafts and offline copies will be deleted from this phone. Everything you sent stays in your account.";

  return (
    <Section title="Account">
      <RowGroup>
        <Row icon="log-out-outline" label="Sign out" onPress={signOutSheet.open} />
        <Row
          icon="trash-outline"
          label="Delete account"
          isDestructive
          onPress={deletionSheet.open}
        />
      </RowGroup>
      <Text variant="caption" className="text-center">
        Signed in as {email}
      </Text>
      {signOutSheet.isOpen && (
        <ConfirmationSheet
          icon="log-out"
          title="Sign out?"
          message={signOutMessage}
          confirmLabel="Yes, sign out"
          isDestructive={unsentCount > 0}
          onConfirm={() => dispatch(signOut())}
          onClose={signOutSheet.close}
        />
      )}
      {deletionSheet.isOpen && (
        <ConfirmationSheet
          icon="trash"
          title="Delete your account?"
          message="Your name and email are erased now, and your photos and voice notes within 30 days. Open doubts and homework end. You can’t undo this."
          confirmLabel="Delete my account"
          needsConnection
          onConfirm={() => dispatch(deleteAccount())}
          onClose={deletionSheet.close}
        />
      )}
    </Section>
  );
}
