import { PHOTO_PATHS } from "@/e2e/support/api";
import type { Phone } from "@/e2e/support/phone";
import { fillDoubt, requestCode } from "@/e2e/support/steps";

export type AccountName =
  | "student"
  | "expert"
  | "newStudent"
  | "newExpert"
  | "pendingExpert"
  | "suspended"
  | "withoutProfile"
  | "blocker";

/** A string or pattern is the name of a button to press. */
type Step = string | RegExp | ((phone: Phone) => Promise<unknown>);

interface Scene {
  screen: string;
  state?: "full" | "empty" | "error" | "offline" | "denied";
  account?: AccountName;
  steps?: Step[];
  /** The screen's request. It is delayed, failed and cut off for three more states. */
  request?: RegExp;
}

const openTab = (label: string) => new RegExp(`^${label} tab`);
const openCard = (title: string) => (phone: Phone) => phone.openCard(title);
const selectOption = (name: string | RegExp) => (phone: Phone) => phone.selectOption(name);
const fillInput = (name: string, text: string) => (phone: Phone) => phone.getInput(name).fill(text);
const scrollToText = (text: string | RegExp) => (phone: Phone) =>
  phone.getText(text).evaluate((element) => element.scrollIntoView({ block: "center" }));
const waitForText = (text: RegExp) => (phone: Phone) => phone.getText(text).first().waitFor();
const goOffline = (phone: Phone) => phone.setOffline(true);
const pickPhotos = (phone: Phone) => phone.pickPhotos("Gallery", Object.values(PHOTO_PATHS));
const drawStroke = (phone: Phone) =>
  phone.dragAcross(phone.getGraphic("Drawing page"), [0.3, 0.3], [0.55, 0.75]);
const refuseDoubts = (phone: Phone) =>
  phone.page.route("**/media", (route) =>
    route.fulfill({
      status: 415,
      json: {
        code: "damaged_image",
        message: "That photo is damaged. Try taking it again.",
        fieldErrors: null,
      },
    }),
  );

const ASK: Step[] = [
  (phone) => fillDoubt(phone, "Physics", "Why is it mg sin θ on a slope?"),
  pickPhotos,
  waitForText(/^2\/5$/),
];
const QUEUE_DOUBT = [...ASK, goOffline, "Submit doubt", waitForText(/^Waiting for internet$/)];
const ASSIGNED_DOUBT = openCard("Splitting the middle term");
const SOLVED_DOUBT = [openTab("Saved"), openCard("Why is it mg sin")];
const COMPOSE = [openTab("Assigned"), "Solve"];
const CANVAS = [
  ...COMPOSE,
  "Add drawing",
  selectOption("Photo 1"),
  selectOption("Arrow"),
  selectOption("Red"),
  drawStroke,
];
const SOLUTION = [
  ...CANVAS,
  "Save",
  "Text",
  fillInput("Text of block 2", "Check with the formula: $$x = \\frac{5 \\pm \\sqrt{25 - 24}}{2}$$"),
  "Move block 2 up",
];
const HOMEWORK = openTab("Homework");
const SETTINGS = openTab("Settings");

export const SCENES: Scene[] = [
  { screen: "welcome" },
  { screen: "welcome", state: "offline", steps: [waitForText(/^Email$/), goOffline] },
  { screen: "code", steps: [requestCode, fillInput("Code", "481")] },
  {
    screen: "code",
    state: "error",
    steps: [requestCode, fillInput("Code", "000000"), waitForText(/tries left/)],
  },
  { screen: "role", account: "withoutProfile" },
  {
    screen: "profile-student",
    account: "withoutProfile",
    steps: [
      "Continue",
      fillInput("Display name", "Aarav"),
      selectOption("CBSE"),
      selectOption("Class 11"),
    ],
  },
  {
    screen: "profile-student",
    state: "error",
    account: "withoutProfile",
    steps: ["Continue", "Start asking"],
  },
  { screen: "profile-expert", account: "expert", steps: [SETTINGS, "Edit profile"] },
  { screen: "pending-approval", account: "pendingExpert" },
  { screen: "suspended", account: "suspended" },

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
  {
    screen: "ask-recording",
    account: "student",
    steps: [...ASK, "Record a voice note", waitForText(/^0:02$/)],
  },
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
      refuseDoubts,
      (phone) => phone.setOffline(false),
      scrollToText("Discard"),
    ],
  },
  {
    screen: "doubt-submitted",
    account: "student",
    steps: [selectOption(/^Submitted/), openCard("Balancing a redox")],
  },
  {
    screen: "doubt-assigned",
    account: "student",
    steps: [ASSIGNED_DOUBT],
    request: /\/doubts\/[^/]+$/,
  },
  {
    screen: "doubt-solved",
    account: "student",
    steps: [...SOLVED_DOUBT, scrollToText(/^Quick check/)],
  },
  { screen: "image-viewer", account: "student", steps: [ASSIGNED_DOUBT, /^Question photo/] },
  { screen: "chat", account: "student", steps: [ASSIGNED_DOUBT, /^Chat/], request: /\/messages$/ },
  { screen: "chat", state: "empty", account: "student", steps: [...SOLVED_DOUBT, /^Chat/] },
  { screen: "report", account: "student", steps: [ASSIGNED_DOUBT, "More options", /^Report/] },
  { screen: "block", account: "student", steps: [ASSIGNED_DOUBT, "More options", /^Block/] },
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
    screen: "notifications",
    account: "student",
    steps: [/^Notifications/],
    request: /\/notifications$/,
  },
  { screen: "notifications", state: "empty", account: "newStudent", steps: [/^Notifications/] },

  { screen: "queue", account: "expert", request: /\/queue$/ },
  { screen: "queue", state: "empty", account: "newExpert" },
  {
    screen: "assigned",
    account: "expert",
    steps: [openTab("Assigned")],
    request: /status=assigned/,
  },
  { screen: "assigned", state: "empty", account: "newExpert", steps: [openTab("Assigned")] },
  { screen: "doubt-for-expert", account: "expert", steps: [openTab("Assigned"), ASSIGNED_DOUBT] },
  { screen: "compose", account: "expert", steps: SOLUTION },
  {
    screen: "compose",
    state: "empty",
    account: "expert",
    steps: COMPOSE,
    request: /\/doubts\/[^/]+$/,
  },
  { screen: "preview", account: "expert", steps: [...SOLUTION, "Preview"] },
  { screen: "canvas", account: "expert", steps: CANVAS },
  { screen: "canvas", state: "empty", account: "expert", steps: [...COMPOSE, "Add drawing"] },
  { screen: "analytics", account: "expert", steps: [openTab("Analytics")], request: /\/analytics/ },
  { screen: "analytics", state: "empty", account: "newExpert", steps: [openTab("Analytics")] },

  { screen: "homework-student", account: "student", steps: [HOMEWORK], request: /\/homework$/ },
  { screen: "homework-student", state: "empty", account: "newStudent", steps: [HOMEWORK] },
  { screen: "homework-expert", account: "expert", steps: [HOMEWORK] },
  {
    screen: "homework-detail",
    account: "student",
    steps: [HOMEWORK, selectOption("Reviewed"), openCard("Quadratics practice")],
    request: /\/homework\/[^/]+$/,
  },
  {
    screen: "homework-submit",
    account: "student",
    steps: [HOMEWORK, openCard("Factorising"), "Hand in again", pickPhotos],
  },
  {
    screen: "homework-set",
    account: "expert",
    steps: [
      HOMEWORK,
      "Set homework",
      openCard("Choose a student"),
      openCard("Aarav"),
      fillInput("Title", "Friction: 5 problems"),
    ],
  },
  {
    screen: "homework-set",
    state: "empty",
    account: "newExpert",
    steps: [HOMEWORK, "Set homework"],
  },
  {
    screen: "homework-set",
    state: "error",
    account: "expert",
    steps: [HOMEWORK, "Set homework", waitForText(/^Deadline$/), "Set homework"],
  },
  {
    screen: "students",
    account: "expert",
    steps: [HOMEWORK, "Set homework", openCard("Choose a student")],
    request: /\/students/,
  },
  {
    screen: "homework-extend",
    account: "expert",
    steps: [HOMEWORK, openCard("Factorising"), "Extend deadline"],
  },
  {
    screen: "homework-review",
    account: "expert",
    steps: [HOMEWORK, openCard("Factorising"), "Review", selectOption("Grade 8")],
  },

  { screen: "settings", account: "student", steps: [SETTINGS] },
  { screen: "settings", state: "offline", account: "student", steps: [SETTINGS, goOffline] },
  { screen: "appearance", account: "student", steps: [SETTINGS, "Appearance"] },
  { screen: "delete-account", account: "student", steps: [SETTINGS, "Delete account"] },
  { screen: "safety", account: "student", steps: [SETTINGS, "Safety and privacy"] },
  {
    screen: "blocked-people",
    account: "blocker",
    steps: [SETTINGS, "Blocked people"],
    request: /\/blocked-users$/,
  },
  {
    screen: "blocked-people",
    state: "empty",
    account: "student",
    steps: [SETTINGS, "Blocked people"],
  },
];
