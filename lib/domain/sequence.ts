interface Sequenced {
  sequenceNumber: number;
}

export function sortBySequence<T extends Sequenced>(records: Record<string, T>): T[] {
  return Object.values(records).sort(
    (first, second) => first.sequenceNumber - second.sequenceNumber,
  );
}

export function getNextSequenceNumber(records: Record<string, Sequenced>): number {
  return (sortBySequence(records).at(-1)?.sequenceNumber ?? 0) + 1;
}
