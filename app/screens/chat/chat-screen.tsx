import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { ScreenProps } from "@/app/navigation/routes";
import { ChatComposer } from "@/components/chat/chat-composer";
import { ChatHeader } from "@/components/chat/chat-header";
import { MessageList } from "@/components/chat/message-list";
import { Footer } from "@/components/ui/footer";
import { BackHeader } from "@/components/ui/header";
import { Notice } from "@/components/ui/notice";
import { getVisibleData, QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import type { ChatClosure } from "@/lib/generated/types.gen";
import { api } from "@/lib/store/api/api";

const CLOSURE_MESSAGES: Record<ChatClosure, string> = {
  expired: "This chat closed 7 days after the doubt was solved. You can still read it.",
  released: "This chat closed when the doubt went back to the queue. You can still read it.",
  partner_unavailable: "You can no longer message this person. You can still read the chat.",
};

export function ChatScreen({ route }: ScreenProps<"Chat">) {
  const insets = useSafeAreaInsets();
  const query = api.useGetChatQuery({ chatId: route.params.chatId });
  const loadedChat = getVisibleData(query);
  return (
    <Screen header={loadedChat ? <ChatHeader chat={loadedChat} /> : <BackHeader title="Chat" />}>
      <QueryView query={query} resourceName="this chat" skeleton="chat">
        {(chat) => (
          // The open keyboard covers the footer's bottom inset. `automaticOffset` stays off:
          // it can measure a pushed screen before Android has attached it.
          <KeyboardAvoidingView
            key={chat.id}
            behavior="padding"
            keyboardVerticalOffset={-insets.bottom}
            style={{ flex: 1 }}
          >
            <MessageList chatId={chat.id} />
            <Footer>
              {chat.closure ? (
                <Notice icon="lock-closed-outline" message={CLOSURE_MESSAGES[chat.closure]} />
              ) : (
                <ChatComposer chatId={chat.id} />
              )}
            </Footer>
          </KeyboardAvoidingView>
        )}
      </QueryView>
    </Screen>
  );
}
