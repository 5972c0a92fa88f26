import { markOf, type SharedQuery } from '../queries/savedQuery';
import { digestOf } from '../storage/digestOf';

/** The latest version of each query, and a copy of every edit that lost to one which did not know of it. */
export function mergeQueries(versions: SharedQuery[]): SharedQuery[] {
  const merged = new Map<string, SharedQuery>();
  const copies: SharedQuery[] = [];

  for (const version of versions) {
    const other = merged.get(version.id);
    if (!other || isSameVersion(version, other)) {
      merged.set(version.id, version);
      continue;
    }
    const [winner, loser] = isLater(version, other) ? [version, other] : [other, version];
    const mark = markOf(loser);
    if (!winner.replaces.includes(mark) && !loser.deleted && !haveSameContent(winner, loser))
      copies.push(copyOf(loser));
    merged.set(winner.id, { ...winner, replaces: joinHistories(winner, loser) });
  }

  // Another device may have made the same copy, and the user may have changed or deleted it since.
  for (const copy of copies) if (!merged.has(copy.id)) merged.set(copy.id, copy);
  return [...merged.values()];
}

export function isSameVersion(first: SharedQuery, second: SharedQuery | undefined): boolean {
  return (
    first.updatedAt === second?.updatedAt &&
    haveSameContent(first, second) &&
    first.replaces.join() === second.replaces.join()
  );
}

function haveSameContent(first: SharedQuery, second: SharedQuery): boolean {
  return (['title', 'sql', 'connectionId', 'deleted'] as const).every((field) => first[field] === second[field]);
}

/** Every device breaks a tie the same way. */
function isLater(first: SharedQuery, second: SharedQuery): boolean {
  const lead = Date.parse(first.updatedAt) - Date.parse(second.updatedAt);
  return lead === 0 ? markOf(first) > markOf(second) : lead > 0;
}

function joinHistories(winner: SharedQuery, loser: SharedQuery): string[] {
  const marks = new Set([...winner.replaces, ...loser.replaces, markOf(loser)]);
  marks.delete(markOf(winner));
  return [...marks].sort();
}

/** It depends on the loser alone, so devices that meet the same conflict make one copy between them. */
function copyOf(loser: SharedQuery): SharedQuery {
  const id = digestOf(loser.id, markOf(loser)).slice(0, 32);
  return { ...loser, id, title: `${loser.title} (conflict copy)`, replaces: [] };
}
