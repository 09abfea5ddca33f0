import type { IconStyle } from "@/constants/icons";

const DEFAULT_STYLE: IconStyle = { icon: "book", color: "warning" };
const LANGUAGE_STYLE: IconStyle = { icon: "language", color: "pink" };

const STYLES_BY_SUBJECT_ID: Record<string, IconStyle> = {
  maths: { icon: "calculator", color: "accent" },
  physics: { icon: "magnet", color: "sky" },
  chemistry: { icon: "flask", color: "success" },
  biology: { icon: "leaf", color: "pink" },
  science: { icon: "planet", color: "sky" },
  evs: { icon: "flower", color: "success" },
  "social-science": { icon: "people", color: "warning" },
  history: { icon: "hourglass", color: "warning" },
  geography: { icon: "earth", color: "success" },
  "political-science": { icon: "flag", color: "accent" },
  economics: { icon: "trending-up", color: "success" },
  "business-studies": { icon: "briefcase", color: "sky" },
  accountancy: { icon: "receipt", color: "accent" },
  "computer-science": { icon: "code-slash", color: "accent" },
  psychology: { icon: "happy", color: "pink" },
  "theory-of-knowledge": { icon: "bulb", color: "warning" },
  hindi: LANGUAGE_STYLE,
  sanskrit: LANGUAGE_STYLE,
  marathi: LANGUAGE_STYLE,
  tamil: LANGUAGE_STYLE,
  telugu: LANGUAGE_STYLE,
  kannada: LANGUAGE_STYLE,
  malayalam: LANGUAGE_STYLE,
  bengali: LANGUAGE_STYLE,
  gujarati: LANGUAGE_STYLE,
  french: LANGUAGE_STYLE,
  spanish: LANGUAGE_STYLE,
};

export function getSubjectStyle(subjectId: string): IconStyle {
  return STYLES_BY_SUBJECT_ID[subjectId] ?? DEFAULT_STYLE;
}
