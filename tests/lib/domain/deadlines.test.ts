import { listExtensionPresets } from "@/lib/domain/deadlines";

it.each([
  ["the deadline", "2027-01-20T04:30:00.000Z", "2027-01-21T04:30:00.000Z"],
  ["today once the deadline has passed", "2027-01-02T04:30:00.000Z", "2027-01-14T12:30:00.000Z"],
])("counts an extension from %s", (_name, dueAt, expected) => {
  expect(listExtensionPresets(dueAt, new Date())[0]?.dueAt).toBe(expected);
});
