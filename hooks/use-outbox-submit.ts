import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";

import type { DraftControls } from "@/hooks/use-draft-form";
import { useAppStore } from "@/hooks/use-store";
import { FailureError } from "@/lib/domain/failure";
import type { OutboxForm } from "@/lib/domain/outbox-item";
import { selectNextOutboxItem } from "@/lib/store/outbox/outbox-sender";
import { itemRemoved } from "@/lib/store/outbox/outbox-slice";
import { enqueueOutboxItem } from "@/lib/store/outbox/outbox-thunks";
import type { AppStore } from "@/lib/store/store";

export interface OutboxSubmitResult {
  clientId: string;
  /** Undefined while the item is still queued. */
  recordId: string | undefined;
}

/**
 * Returns a function that moves a form from `draft` to the outbox, replacing `editedClientId` if
 * given, and waits for its first attempt. It rejects if the server refuses; the form keeps its data.
 */
export function useOutboxSubmit(draft: DraftControls, editedClientId: string | undefined) {
  const store = useAppStore();
  const navigation = useNavigation();

  return async (form: OutboxForm): Promise<OutboxSubmitResult> => {
    const clientId = editedClientId ?? randomUUID();
    await store.dispatch(enqueueOutboxItem({ ...form, clientId }));
    draft.clear();
    await waitForFirstAttempt(store, clientId);

    const { items, recordIds } = store.getState().outbox;
    const item = items[clientId];
    if (item?.status === "failed" && item.lastFailure) {
      if (!editedClientId && navigation.isFocused()) {
        draft.save();
        store.dispatch(itemRemoved(clientId));
      }
      throw new FailureError(item.lastFailure);
    }
    return { clientId, recordId: recordIds[clientId] };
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
