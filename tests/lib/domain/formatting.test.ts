import { doubtFormSchema } from "@/lib/domain/forms/doubt-form";
import { normalizeCode } from "@/lib/domain/forms/sign-in-forms";
import { describeTiming } from "@/lib/domain/homework-labels";
import { formatOrdinal, getShortName } from "@/lib/domain/text";
import { formatDay, formatDuration } from "@/lib/domain/time-format";
import { listWeekStarts } from "@/lib/domain/weeks";
import { buildDoubtContent, buildHomework } from "@/tests/support/builders";

it.each([
  ["2027-01-10T23:59:00+05:30", "2027-01-03T18:30:00.000Z"],
  ["2027-01-11T00:01:00+05:30", "2027-01-10T18:30:00.000Z"],
])("starts the week of %s at Monday midnight in India", (now, expected) => {
  expect(listWeekStarts(new Date(now)).at(-1)).toBe(expected);
});

it.each([
  [20, "1 min"],
  [3_590, "1 h"],
  [6_000, "1 h 40 min"],
  [84_000, "23 h"],
  [300_000, "3 days"],
])("formats %i seconds as %s", (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

it("formats queue positions", () => {
  expect([1, 2, 3, 11, 22, 113].map(formatOrdinal).join(" ")).toBe("1st 2nd 3rd 11th 22nd 113th");
});

it.each([
  ["Meera Iyer", "Meera"],
  ["Dr. Rao", "Dr. Rao"],
  ["K Ramesh", "K Ramesh"],
  ["Deleted user", "Deleted user"],
])("shortens %s to %s", (name, expected) => {
  expect(getShortName(name)).toBe(expected);
});

it("reads a code typed in Devanagari digits", () => {
  expect(normalizeCode("४८१ ९०७")).toBe("481907");
});

it.each([
  [120, true],
  [121, false],
])("counts a title of %i emoji as the server does", (count, expected) => {
  expect(doubtFormSchema.safeParse(buildDoubtContent({ title: "🧪".repeat(count) })).success).toBe(
    expected,
  );
});

it.each([
  ["2027-01-05T12:00:00Z", "Tue, 5 Jan"],
  ["2026-01-05T12:00:00Z", "5 Jan 2026"],
])("formats the day of %s as %s", (date, expected) => {
  expect(formatDay(date, new Date())).toBe(expected);
});

it.each([
  [null, "Not handed in"],
  ["2027-01-12T15:30:00Z", "Handed in late, by 3 h"],
])("captions late homework submitted at %s as “%s”", (lastSubmittedAt, expected) => {
  const homework = buildHomework({
    status: "late",
    dueAt: "2027-01-12T12:30:00Z",
    lastSubmittedAt,
  });

  expect(describeTiming(homework, new Date())).toBe(expected);
});
