import { useNavigation } from "@react-navigation/native";

import type { DraftControls } from "@/hooks/use-draft-form";
import { useAppStore } from "@/hooks/use-store";
import { FailureError } from "@/lib/domain/failure";
import type { OutboxContent } from "@/lib/domain/outbox-item";
import { selectNextOutboxItem } from "@/lib/store/outbox/outbox-sender";
import { itemRemoved } from "@/lib/store/outbox/outbox-slice";
import { enqueueOutboxItem } from "@/lib/store/outbox/outbox-thunks";
import type { AppStore } from "@/lib/store/store";

/**
 * Returns a function that moves a form's content from `draft` to the outbox and waits for its
 * first attempt. It resolves to the record's id, or to undefined if the item is still queued.
 * It rejects if the server refuses, and the form then keeps its data.
 */
export function useOutboxSubmit(draft: DraftControls) {
  const store = useAppStore();
  const navigation = useNavigation();

  return async (content: OutboxContent): Promise<string | undefined> => {
    const { clientId } = content;
    const isNewItem = !(clientId in store.getState().outbox.items);
    await store.dispatch(enqueueOutboxItem(content));
    draft.clear();
    await waitForFirstAttempt(store, clientId);

    const { items, recordIds } = store.getState().outbox;
    const item = items[clientId];
    if (item?.status === "failed" && item.lastFailure) {
      if (isNewItem && navigation.isFocused()) {
        draft.save();
        store.dispatch(itemRemoved(clientId));
      }
      throw new FailureError(item.lastFailure);
    }
    return recordIds[clientId];
  };
}

/** Resolves at once when offline or when other items are ahead. */
function waitForFirstAttempt(store: AppStore, clientId: string): Promise<void> {
  return new Promise((resolve) => {
    const resolveIfSettled = () => {
      const nextItem = selectNextOutboxItem(store.getState());
      if (nextItem?.content.clientId === clientId && nextItem.failureCount === 0) return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = store.subscribe(resolveIfSettled);
    resolveIfSettled();
  });
}
