import { randomUUID } from "expo-crypto";
import { useRef } from "react";
import * as z from "zod";

import { useServices } from "@/hooks/use-services";
import { useAppSelector, useAppStore } from "@/hooks/use-store";
import { draftKeys } from "@/lib/domain/draft-keys";
import { buildOptionalText } from "@/lib/domain/forms/text-rules";
import { parseJson } from "@/lib/domain/json";
import { LIMITS } from "@/lib/domain/limits";
import { type LocalImage, localImageSchema } from "@/lib/domain/local-media";
import { messageQueued } from "@/lib/store/chat/chat-slice";
import { draftCleared, draftSaved } from "@/lib/store/drafts-slice";

const TYPING_FRAME_INTERVAL_MS = 3_000;

const bodySchema = buildOptionalText(LIMITS.messageLength);
const draftSchema = z.object({ text: z.string(), image: localImageSchema.nullable() });
type MessageDraft = z.infer<typeof draftSchema>;

/** The stored draft of a chat's next message, and the actions on it. */
export function useChatComposer(chatId: string) {
  const store = useAppStore();
  const { socketClient } = useServices();
  const key = draftKeys.forChat(chatId);
  const lastTypingFrameAt = useRef(0);
  const draft = parseDraft(useAppSelector((state) => state.drafts[key]));
  const error = bodySchema.safeParse(draft.text).error?.issues[0]?.message;

  // Actions read the store, because a second tap can arrive before the next render.
  const getLatestDraft = () => parseDraft(store.getState().drafts[key]);

  function updateDraft(changes: Partial<MessageDraft>) {
    store.dispatch(
      draftSaved({ key, content: JSON.stringify({ ...getLatestDraft(), ...changes }) }),
    );
  }

  function changeText(text: string) {
    updateDraft({ text });
    if (Date.now() - lastTypingFrameAt.current < TYPING_FRAME_INTERVAL_MS) return;
    lastTypingFrameAt.current = Date.now();
    socketClient.sendFrame({ type: "typing", chatId });
  }

  function sendMessage() {
    const { text, image } = getLatestDraft();
    if (!hasContent({ text, image })) return;
    store.dispatch(
      messageQueued({
        clientId: randomUUID(),
        chatId,
        body: text.trim() || null,
        image,
        createdAt: new Date().toISOString(),
      }),
    );
    store.dispatch(draftCleared(key));
  }

  const changeImage = (image: LocalImage | null) => updateDraft({ image });
  return {
    ...draft,
    error,
    canSend: hasContent(draft) && !error,
    changeText,
    changeImage,
    sendMessage,
  };
}

function parseDraft(content: string | undefined): MessageDraft {
  return parseJson(content, draftSchema) ?? { text: "", image: null };
}

function hasContent({ text, image }: MessageDraft): boolean {
  return text.trim() !== "" || image !== null;
}
