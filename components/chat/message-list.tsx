import { isSameDay } from "date-fns/isSameDay";
import { useEffect, useRef } from "react";
import { FlatList, View } from "react-native";

import { ConfirmedMessage } from "@/components/chat/confirmed-message";
import { TypingIndicator } from "@/components/chat/typing-indicator";
import { UnsentMessage } from "@/components/chat/unsent-message";
import { Notice } from "@/components/ui/notice";
import { QueryFallback } from "@/components/ui/query-view";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { useChatPresence } from "@/hooks/use-chat-presence";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useNow } from "@/hooks/use-now";
import { useAppSelector } from "@/hooks/use-store";
import { flattenPages } from "@/lib/domain/pages";
import type { PendingMessage } from "@/lib/domain/pending-message";
import { formatDay } from "@/lib/domain/time-format";
import type { MessageResponse } from "@/lib/generated/types.gen";
import { api } from "@/lib/store/api/api";
import { selectPendingMessages } from "@/lib/store/chat/chat-slice";

type Row = MessageResponse | PendingMessage;

/** The list is inverted: the newest row comes first, and the header is drawn at the bottom. */
export function MessageList({ chatId }: { chatId: string }) {
  const user = useCurrentUser();
  const now = useNow();
  const listRef = useRef<FlatList<Row>>(null);
  const query = api.useListMessagePagesInfiniteQuery({ chatId });
  const messages = flattenPages(query.currentData);
  // After a lost `ack`, the history can hold a message that is still pending.
  const pendingMessages = useAppSelector(selectPendingMessages).filter(
    (pending) =>
      pending.chatId === chatId && !messages.some(({ clientId }) => clientId === pending.clientId),
  );
  const rows = [...[...pendingMessages].reverse(), ...messages];

  useChatPresence(
    chatId,
    messages.find(({ authorId, readBy }) => authorId !== user.id && !(user.id in readBy))?.id,
  );

  const newestPendingId = pendingMessages.at(-1)?.clientId;
  useEffect(() => {
    if (newestPendingId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestPendingId]);

  function renderRow(row: Row, olderRow: Row | undefined) {
    const isFirstOfDay = !olderRow || !isSameDay(getTime(row), getTime(olderRow));
    return (
      <View className="gap-2 pb-2">
        {isFirstOfDay && (
          <Text variant="caption" className="pt-2 text-center">
            {formatDay(getTime(row), now)}
          </Text>
        )}
        {"id" in row ? (
          <ConfirmedMessage message={row} isOwn={row.authorId === user.id} />
        ) : (
          <UnsentMessage message={row} />
        )}
      </View>
    );
  }

  function renderHistoryStart() {
    if (!query.currentData) {
      return <QueryFallback query={query} resourceName="the messages" skeleton="chat" />;
    }
    if (query.hasNextPage) return query.isFetching ? <Spinner /> : null;
    if (user.role === "student") {
      return (
        <Notice
          icon="shield-checkmark-outline"
          tone="accent"
          message="Keep the chat about schoolwork. Never share your number, address or photos of yourself. Tap a message to report it."
        />
      );
    }
    return (
      <Notice icon="chatbubbles-outline" message="Ask what the student tried, or give a hint." />
    );
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      data={rows}
      keyExtractor={(row) => ("id" in row ? row.id : row.clientId)}
      renderItem={({ item, index }) => renderRow(item, rows[index + 1])}
      ListEmptyComponent={
        query.currentData && (
          <View className="py-4">
            <Text color="muted" className="text-center">
              No messages yet. Say hello!
            </Text>
          </View>
        )
      }
      ListHeaderComponent={TypingIndicator}
      ListFooterComponent={renderHistoryStart()}
      ListFooterComponentStyle={!query.currentData && { flexGrow: 1 }}
      onEndReached={() => {
        if (query.hasNextPage) void query.fetchNextPage();
      }}
      maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: 100 }}
      keyboardShouldPersistTaps="handled"
      // Android dismisses the open sheet or viewer of a row that it detaches.
      removeClippedSubviews={false}
      contentContainerClassName="grow px-gutter py-2"
    />
  );
}

function getTime(row: Row): string {
  return "id" in row ? row.sentAt : row.createdAt;
}
