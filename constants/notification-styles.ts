import type { IconStyle } from "@/constants/icons";

export const NOTIFICATION_STYLES = {
  doubt_assigned: { icon: "person", color: "sky" },
  doubt_solved: { icon: "checkmark-circle", color: "success" },
  doubt_released: { icon: "arrow-undo", color: "warning" },
  doubt_reopened: { icon: "refresh-circle", color: "warning" },
  doubt_cancelled: { icon: "close-circle", color: "muted" },
  claim_expiring: { icon: "alarm", color: "error" },
  new_message: { icon: "chatbubble", color: "accent" },
  homework_set: { icon: "document-text", color: "accent" },
  homework_due: { icon: "alarm", color: "warning" },
  homework_updated: { icon: "calendar", color: "sky" },
  submission_received: { icon: "paper-plane", color: "accent" },
  submission_reviewed: { icon: "ribbon", color: "success" },
  account_approved: { icon: "shield-checkmark", color: "success" },
} satisfies Record<string, IconStyle>;
