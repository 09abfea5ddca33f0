import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect } from "react";

import { useServices } from "@/hooks/use-services";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { api } from "@/lib/store/api/api";
import { chatFocusChanged } from "@/lib/store/chat/chat-slice";

/** Marks `chatId` as focused, and sends read receipts while it is and the app is active. */
export function useChatPresence(chatId: string, newestUnreadId: string | undefined): void {
  const dispatch = useAppDispatch();
  const { socketClient } = useServices();
  const isReading = useAppSelector(
    ({ chat, device }) => chat.focusedChatId === chatId && chat.isConnected && device.isForeground,
  );

  useFocusEffect(
    useCallback(() => {
      dispatch(chatFocusChanged(chatId));
      return () => {
        dispatch(chatFocusChanged(null));
        // Refreshes the unread count on the doubt's card.
        dispatch(api.util.invalidateTags(["doubt"]));
      };
    }, [chatId, dispatch]),
  );

  useEffect(() => {
    if (isReading && newestUnreadId) {
      socketClient.sendFrame({ type: "read", chatId, messageId: newestUnreadId });
    }
  }, [chatId, isReading, newestUnreadId, socketClient]);
}
