const DELETED_USER_NAME = "Deleted user";
const ORDINAL_SUFFIXES: Record<number, string> = { 1: "st", 2: "nd", 3: "rd" };

/** Counts code points, as the server does. `length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Returns the first name, or the whole name if it starts with a title or an initial. */
export function getShortName(displayName: string): string {
  const [firstWord = ""] = displayName.split(" ");
  const isFirstName = countCharacters(firstWord) > 2 && !firstWord.includes(".");
  return isFirstName && displayName !== DELETED_USER_NAME ? firstWord : displayName;
}

export function getInitials(displayName: string): string {
  const words = displayName.split(" ").slice(0, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join("")
    .toUpperCase();
}

export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? "" : "s"}`;
}

export function formatNumber(value: number): string {
  return value.toLocaleString("en-IN");
}

export function formatOrdinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  return `${value}${isTeen ? "th" : (ORDINAL_SUFFIXES[value % 10] ?? "th")}`;
}

export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(" · ");
}
