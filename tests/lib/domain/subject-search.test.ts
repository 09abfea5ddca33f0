import { matchesSubjectSearch } from "@/lib/domain/subject-search";

const SUBJECTS = [
  { id: "maths", name: "Maths" },
  { id: "physics", name: "Physics" },
  { id: "computer-science", name: "Computer Science" },
];

it.each([
  ["  MATHEMATICS ", ["maths"]],
  ["गणित", ["maths"]],
  ["cs", ["computer-science"]],
  ["Comp. Sci", ["computer-science"]],
  ["", ["maths", "physics", "computer-science"]],
])("matches “%s” to %j", (searchQuery, expectedIds) => {
  const matches = SUBJECTS.filter((subject) => matchesSubjectSearch(subject, searchQuery));

  expect(matches.map(({ id }) => id)).toEqual(expectedIds);
});
