import type { Scene } from "@/e2e/screenshots/scene";
import {
  ASSIGNED_DOUBT,
  fillInput,
  goOffline,
  openCard,
  patchResponse,
  refuseUploads,
  SOLVED_DOUBT,
  waitForText,
} from "@/e2e/screenshots/scene-steps";
import { PHOTO_PATHS } from "@/e2e/support/api";
import type { Phone } from "@/e2e/support/phone";

const CHAT = [ASSIGNED_DOUBT, /^Chat/];
const PHOTO_DRAFT = [
  ...CHAT,
  "Add a photo",
  (phone: Phone) => phone.pickPhotos("Gallery", [PHOTO_PATHS.slope]),
  waitForText(/^Crop$/),
];

export const CHAT_SCENES: Scene[] = [
  { screen: "chat", account: "student", steps: CHAT, request: /\/messages$/ },
  { screen: "chat", state: "empty", account: "student", steps: [...SOLVED_DOUBT, /^Chat/] },
  {
    screen: "chat-composing",
    account: "student",
    steps: [...PHOTO_DRAFT, fillInput("Message", "Is this right?"), "Maths symbols"],
  },
  {
    screen: "chat-unsent",
    account: "student",
    steps: [
      ...PHOTO_DRAFT,
      refuseUploads,
      "Send",
      waitForText(/damaged/),
      goOffline,
      fillInput("Message", "Did you get it?"),
      "Send",
    ],
  },
  { screen: "chat-options", account: "student", steps: [...CHAT, openCard("Now solve")] },
  {
    screen: "chat-closed",
    account: "student",
    steps: [patchResponse(/\/chats\/[^/]+$/, { closure: "expired" }), ...CHAT],
  },
];
