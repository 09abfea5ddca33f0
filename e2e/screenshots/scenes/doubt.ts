import type { Scene } from "@/e2e/screenshots/scene";
import {
  ASSIGNED_DOUBT,
  DOUBT_URL,
  openCard,
  openTab,
  patchResponse,
  refuseRequest,
  scrollToText,
  selectOption,
  SOLVED_DOUBT,
} from "@/e2e/screenshots/scene-steps";

const SUBMITTED_DOUBT = [selectOption(/^Submitted/), openCard("Balancing a redox")];
const REMOVED_IMAGE = {
  id: "removed",
  width: 1600,
  height: 900,
  sourceMediaId: null,
  isAvailable: false,
};

export const DOUBT_SCENES: Scene[] = [
  { screen: "doubt-submitted", account: "student", steps: SUBMITTED_DOUBT },
  { screen: "doubt-assigned", account: "student", steps: [ASSIGNED_DOUBT], request: DOUBT_URL },
  { screen: "doubt-solved", account: "student", steps: SOLVED_DOUBT },
  { screen: "image-viewer", account: "student", steps: [ASSIGNED_DOUBT, /^Question photo/] },
  { screen: "report", account: "student", steps: [ASSIGNED_DOUBT, "More options", /^Report/] },
  { screen: "block", account: "student", steps: [ASSIGNED_DOUBT, "More options", /^Block/] },
  { screen: "doubt-for-expert", account: "expert", steps: [openTab("Assigned"), ASSIGNED_DOUBT] },
  { screen: "doubt-cancel", account: "student", steps: [...SUBMITTED_DOUBT, "Cancel doubt"] },
  {
    screen: "doubt-cancelled",
    account: "student",
    steps: [
      patchResponse(DOUBT_URL, { status: "cancelled", allowedActions: [] }),
      ...SUBMITTED_DOUBT,
    ],
  },
  { screen: "doubt-unclaimed", account: "expert", steps: [openCard("Class 1")] },
  {
    screen: "doubt-release",
    account: "expert",
    steps: [openTab("Assigned"), ASSIGNED_DOUBT, "Release"],
  },
  { screen: "doubt-solution", account: "student", steps: [...SOLVED_DOUBT, "Go to the solution"] },
  {
    screen: "doubt-rating",
    account: "student",
    steps: [...SOLVED_DOUBT, selectOption("4 stars"), scrollToText("Send rating")],
  },
  { screen: "doubt-reopen", account: "student", steps: [...SOLVED_DOUBT, /Reopen$/] },
  { screen: "doubt-options", account: "student", steps: [...SOLVED_DOUBT, "More options"] },
  {
    screen: "doubt-solved-for-expert",
    account: "expert",
    steps: [openTab("Assigned"), selectOption("Solved"), openCard("Why is it mg sin")],
  },
  {
    screen: "doubt-removed-media",
    account: "expert",
    steps: [
      patchResponse(DOUBT_URL, {
        images: [REMOVED_IMAGE],
        isVoiceRemoved: true,
        studentName: "Deleted user",
      }),
      openTab("Assigned"),
      ASSIGNED_DOUBT,
    ],
  },
  {
    screen: "doubt",
    state: "denied",
    account: "student",
    steps: [refuseRequest(DOUBT_URL, 404, "This doubt is no longer available."), ASSIGNED_DOUBT],
  },
];
