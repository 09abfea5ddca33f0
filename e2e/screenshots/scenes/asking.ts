import type { Scene, Step } from "@/e2e/screenshots/scene";
import {
  fillInput,
  goOffline,
  openTab,
  pickPhotos,
  refuseUploads,
  scrollToText,
  waitForText,
} from "@/e2e/screenshots/scene-steps";
import type { Phone } from "@/e2e/support/phone";
import { fillDoubt } from "@/e2e/support/steps";

const ASK: Step[] = [
  (phone) => fillDoubt(phone, "Physics", "Why is it mg sin θ on a slope?"),
  pickPhotos,
  waitForText(/^2\/5$/),
];
const QUEUE_DOUBT = [...ASK, goOffline, "Submit doubt", waitForText(/^Waiting for internet$/)];
const RECORD = [...ASK, "Record a voice note", waitForText(/^0:0[2-9]$/)];

/** The counter of a text field formats a number while it renders. */
const injectRenderError = (phone: Phone) =>
  phone.page.evaluate(() => Object.assign(Number.prototype, { toLocaleString: null }));

export const ASKING_SCENES: Scene[] = [
  { screen: "home", account: "student", request: /\/doubts$/ },
  { screen: "home", state: "empty", account: "newStudent" },
  { screen: "ask", account: "student", steps: ASK },
  { screen: "ask", state: "error", account: "student", steps: ["+ Ask", "Submit doubt"] },
  {
    screen: "ask",
    state: "denied",
    account: "student",
    steps: ["+ Ask", "Record a voice note", waitForText(/Allow the microphone/)],
  },
  { screen: "ask-recording", account: "student", steps: RECORD },
  { screen: "ask-symbols", account: "student", steps: ["+ Ask", "Maths symbols", "θ"] },
  { screen: "subjects", account: "student", steps: ["+ Ask", "All subjects"] },
  {
    screen: "crop",
    account: "student",
    steps: [
      ...ASK,
      "Crop photo 2",
      (phone) =>
        phone.dragAcross(phone.getGraphic("Crop corner, bottom right"), [0.5, 0.5], [-1, -1.5]),
    ],
  },
  { screen: "queued-doubt", account: "student", steps: QUEUE_DOUBT },
  { screen: "outbox", state: "offline", account: "student", steps: [...QUEUE_DOUBT, "Back"] },
  {
    screen: "outbox-failed",
    account: "student",
    steps: [
      ...QUEUE_DOUBT,
      "Back",
      refuseUploads,
      (phone) => phone.setOffline(false),
      scrollToText("Discard"),
    ],
  },
  {
    screen: "search",
    account: "student",
    steps: ["Search", fillInput("Search doubts and solutions", "why")],
    request: /searchQuery/,
  },
  {
    screen: "search",
    state: "empty",
    account: "student",
    steps: ["Search", fillInput("Search doubts and solutions", "volcano")],
  },
  { screen: "saved", account: "student", steps: [openTab("Saved")], request: /isBookmarked/ },
  { screen: "saved", state: "empty", account: "newStudent", steps: [openTab("Saved")] },
  {
    screen: "ask-recorded",
    account: "student",
    steps: [...RECORD, "Stop recording", waitForText(/^1×$/)],
  },
  { screen: "ask-clear", account: "student", steps: [...ASK, "Clear"] },
  { screen: "outbox-discard", account: "student", steps: [...QUEUE_DOUBT, "Discard"] },
  { screen: "render", state: "error", account: "student", steps: [injectRenderError, "+ Ask"] },
];
