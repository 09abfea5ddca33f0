import type {
  MessagePage,
  MessageResponse,
  NotificationEvent,
  ReadEvent,
  ServerEvent,
} from "@/lib/generated/types.gen";
import { zResource } from "@/lib/generated/zod.gen";
import { api } from "@/lib/store/api/api";
import type { AppThunk } from "@/lib/store/types";

/** Brings the query cache up to date with `event`. */
export function applyServerEvent(event: ServerEvent): AppThunk {
  return (dispatch) => {
    switch (event.type) {
      case "authenticated":
        // Fills the gap since the last connection.
        dispatch(api.util.invalidateTags(zResource.options));
        break;
      case "resource_changed":
        dispatch(api.util.invalidateTags([event.resource]));
        break;
      case "ack":
      case "message":
        dispatch(
          updateHistory(event.message.chatId, (pages) => insertMessage(pages, event.message)),
        );
        break;
      case "read":
        dispatch(updateHistory(event.chatId, (pages) => applyReadReceipt(pages, event)));
        break;
      case "notification":
        dispatch(showNotification(event));
        break;
    }
  };
}

function updateHistory(chatId: string, updatePages: (pages: MessagePage[]) => void): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      api.util.updateQueryData("listMessagePages", { chatId }, ({ pages }) => updatePages(pages)),
    );
    // A response that is already on its way may predate the event and would overwrite it.
    const { isLoading, isError } = api.endpoints.listMessagePages.select({ chatId })(getState());
    if (isLoading || isError) dispatch(api.util.invalidateTags(["chat"]));
  };
}

function insertMessage(pages: MessagePage[], message: MessageResponse): void {
  const [newestPage] = pages;
  if (!newestPage || pages.some((page) => page.items.some(({ id }) => id === message.id))) return;
  // Ids sort in the server's order.
  const newerCount = newestPage.items.filter(({ id }) => id > message.id).length;
  newestPage.items.splice(newerCount, 0, message);
}

function applyReadReceipt(pages: MessagePage[], { userId, messageId, readAt }: ReadEvent): void {
  for (const message of pages.flatMap((page) => page.items)) {
    if (message.authorId !== userId && message.id <= messageId) message.readBy[userId] ??= readAt;
  }
}

function showNotification({ notification, shouldAlert }: NotificationEvent): AppThunk {
  return (dispatch, getState, { pushSender }) => {
    const { chat, device } = getState();
    if (notification.targetId === chat.focusedChatId && device.isForeground) return;
    // Doubt cards show the number of unread messages.
    dispatch(
      api.util.invalidateTags(
        notification.type === "new_message" ? ["notification", "doubt"] : ["notification"],
      ),
    );
    if (shouldAlert) void pushSender.send(notification);
  };
}
