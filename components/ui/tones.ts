/** Pairs of background and text colour with a contrast of at least 4.5:1. */
export const TONES = {
  accent: { classes: "bg-accent-soft", color: "accent" },
  success: { classes: "bg-success-soft", color: "success" },
  warning: { classes: "bg-warning-soft", color: "warning" },
  error: { classes: "bg-error-soft", color: "error" },
  neutral: { classes: "border border-border bg-surface", color: "muted" },
} as const;

export type Tone = keyof typeof TONES;
