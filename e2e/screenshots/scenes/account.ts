import type { Scene } from "@/e2e/screenshots/scene";
import {
  fillInput,
  goOffline,
  openTab,
  selectOption,
  waitForText,
} from "@/e2e/screenshots/scene-steps";
import { requestCode } from "@/e2e/support/steps";

const SETTINGS = openTab("Settings");

export const ACCOUNT_SCENES: Scene[] = [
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
  {
    screen: "notifications",
    account: "student",
    steps: [/^Notifications/],
    request: /\/notifications$/,
  },
  { screen: "notifications", state: "empty", account: "newStudent", steps: [/^Notifications/] },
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
  { screen: "welcome", state: "error", steps: [fillInput("Email", "aarav@"), "Send code"] },
  {
    screen: "profile-expert",
    state: "error",
    account: "withoutProfile",
    steps: [selectOption(/I’m an expert/), "Continue", "Apply as an expert"],
  },
  {
    screen: "profile-subjects",
    account: "expert",
    steps: [SETTINGS, "Edit profile", "Add subjects"],
  },
  {
    screen: "profile-unsaved",
    account: "student",
    steps: [SETTINGS, "Edit profile", selectOption("Class 12"), "Back"],
  },
  { screen: "settings", state: "denied", account: "student", steps: [SETTINGS] },
  { screen: "sign-out", account: "student", steps: [SETTINGS, "Sign out"] },
];
