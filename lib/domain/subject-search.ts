import type { SubjectResponse } from "@/lib/generated/types.gen";

/** Other names that students use for a subject, by subject id. */
const ALIASES: Record<string, string> = {
  maths: "mathematics algebra geometry गणित",
  physics: "भौतिकी भौतिक विज्ञान",
  chemistry: "रसायन विज्ञान",
  biology: "botany zoology जीव विज्ञान",
  science: "विज्ञान",
  evs: "environmental studies पर्यावरण",
  english: "अंग्रेज़ी अंग्रेजी",
  hindi: "हिंदी हिन्दी",
  "social-science": "sst social studies सामाजिक विज्ञान",
  history: "इतिहास",
  geography: "भूगोल",
  "political-science": "civics राजनीति विज्ञान",
  economics: "अर्थशास्त्र",
  "business-studies": "bst commerce",
  accountancy: "accounts accounting commerce",
  "computer-science": "cs computers coding",
  "theory-of-knowledge": "tok",
  sanskrit: "संस्कृत",
  marathi: "मराठी",
  tamil: "தமிழ்",
  telugu: "తెలుగు",
  kannada: "ಕನ್ನಡ",
  malayalam: "മലയാളം",
  bengali: "bangla বাংলা",
  gujarati: "ગુજરાતી",
};

/** True if each word of `searchQuery` starts a word of the subject's name or aliases. */
export function matchesSubjectSearch(
  { id, name }: Pick<SubjectResponse, "id" | "name">,
  searchQuery: string,
): boolean {
  const subjectWords = splitWords(`${name} ${ALIASES[id] ?? ""}`);
  return splitWords(searchQuery).every((prefix) =>
    subjectWords.some((word) => word.startsWith(prefix)),
  );
}

function splitWords(text: string): string[] {
  return text
    .normalize()
    .toLowerCase()
    .split(/[\s.]+/);
}
