import { subDays } from "date-fns/subDays";

import type { Scene } from "@/e2e/screenshots/scene";
import {
  fillInput,
  goOffline,
  openCard,
  openTab,
  patchResponse,
  pickPhotos,
  selectOption,
  waitForText,
} from "@/e2e/screenshots/scene-steps";

const HOMEWORK = openTab("Homework");
const HOMEWORK_URL = /\/homework\/[^/]+$/;
const SUBMITTED_HOMEWORK = [HOMEWORK, openCard("Factorising")];
const YESTERDAY = subDays(new Date(), 1).toISOString();
const markOverdue = patchResponse(HOMEWORK_URL, {
  status: "late",
  dueAt: YESTERDAY,
  submissions: [],
  submissionCount: 0,
  lastSubmittedAt: null,
});

export const HOMEWORK_SCENES: Scene[] = [
  { screen: "homework-student", account: "student", steps: [HOMEWORK], request: /\/homework$/ },
  { screen: "homework-student", state: "empty", account: "newStudent", steps: [HOMEWORK] },
  { screen: "homework-expert", account: "expert", steps: [HOMEWORK] },
  {
    screen: "homework-detail",
    account: "student",
    steps: [HOMEWORK, selectOption("Reviewed"), openCard("Quadratics practice")],
    request: HOMEWORK_URL,
  },
  {
    screen: "homework-submit",
    account: "student",
    steps: [...SUBMITTED_HOMEWORK, "Hand in again", pickPhotos],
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
    steps: [...SUBMITTED_HOMEWORK, "Extend deadline"],
  },
  {
    screen: "homework-review",
    account: "expert",
    steps: [...SUBMITTED_HOMEWORK, "Review", selectOption("Grade 8")],
  },
  { screen: "homework-submitted", account: "expert", steps: SUBMITTED_HOMEWORK },
  { screen: "homework-overdue", account: "student", steps: [markOverdue, ...SUBMITTED_HOMEWORK] },
  {
    screen: "homework-submit",
    state: "error",
    account: "student",
    steps: [markOverdue, ...SUBMITTED_HOMEWORK, "Add your work", "Hand in late"],
  },
  {
    screen: "homework-queued",
    account: "student",
    steps: [
      ...SUBMITTED_HOMEWORK,
      "Hand in again",
      fillInput("Your answer", "x = 2 or x = 3"),
      goOffline,
      "Hand in",
    ],
  },
  {
    screen: "homework-closed",
    account: "student",
    steps: [
      patchResponse(HOMEWORK_URL, { closedAt: YESTERDAY, allowedActions: [] }),
      ...SUBMITTED_HOMEWORK,
    ],
  },
  {
    screen: "homework-review",
    state: "error",
    account: "expert",
    steps: [...SUBMITTED_HOMEWORK, "Review", "Mark reviewed"],
  },
  {
    screen: "homework-review",
    state: "offline",
    account: "expert",
    steps: [...SUBMITTED_HOMEWORK, "Review", waitForText(/^Mark up$/), goOffline],
  },
];
