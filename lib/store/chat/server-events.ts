import { flattenPages } from "@/lib/domain/pages";
import type {
  MessageResponse,
  NotificationEvent,
  ReadEvent,
  ServerEvent,
} from "@/lib/generated/types.gen";
import { zResource } from "@/lib/generated/zod.gen";
import { api } from "@/lib/store/api/api";
import { downloadsApi } from "@/lib/store/media/downloads-api";
import type { AppThunk } from "@/lib/store/types";

/** Brings the query cache up to date with `event`. */
export function applyServerEvent(event: ServerEvent): AppThunk {
  return (dispatch) => {
    switch (event.type) {
      case "authenticated":
        // Fills the gap since the last connection.
        dispatch(api.util.invalidateTags(zResource.options));
        dispatch(downloadsApi.util.invalidateTags(["failed"]));
        break;
      case "resource_changed":
        dispatch(api.util.invalidateTags([event.resource]));
        break;
      case "ack":
      case "message":
        dispatch(insertMessage(event.message));
        dispatch(refetchUnsettledHistory(event.message.chatId));
        break;
      case "read":
        dispatch(applyReadReceipt(event));
        dispatch(refetchUnsettledHistory(event.chatId));
        break;
      case "notification":
        dispatch(showNotification(event));
        break;
    }
  };
}

function insertMessage(message: MessageResponse): AppThunk {
  return (dispatch, getState) => {
    const { chatId } = message;
    const { data } = api.endpoints.listMessagePages.select({ chatId })(getState());
    const [newestPage, ...olderPages] = data?.pages ?? [];
    if (!data || !newestPage || flattenPages(data).some(({ id }) => id === message.id)) return;
    // Ids sort in the server's order.
    const items = [message, ...newestPage.items].sort((first, second) =>
      first.id < second.id ? 1 : -1,
    );
    // A whole new value, because a splice of the draft would copy and re-render each shifted message.
    const history = { ...data, pages: [{ ...newestPage, items }, ...olderPages] };
    dispatch(api.util.updateQueryData("listMessagePages", { chatId }, () => history));
  };
}

function applyReadReceipt({ chatId, userId, messageId, readAt }: ReadEvent): AppThunk {
  return api.util.updateQueryData("listMessagePages", { chatId }, (data) => {
    for (const message of flattenPages(data)) {
      if (message.authorId !== userId && message.id <= messageId) message.readBy[userId] ??= readAt;
    }
  });
}

/** A response that is already on its way may predate an event and would overwrite it. */
function refetchUnsettledHistory(chatId: string): AppThunk {
  return (dispatch, getState) => {
    const { isLoading, isError } = api.endpoints.listMessagePages.select({ chatId })(getState());
    if (isLoading || isError) dispatch(api.util.invalidateTags(["chat"]));
  };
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
