import type { PlacedSession, SessionList, SessionState } from './sessionState';

interface Node {
  session: SessionState;
  /** Those of its blockers that are in the list. */
  blockers: Node[];
  waiters: Node[];
  role?: PlacedSession['role'];
  isPlaced: boolean;
}

/** Sorts sessions into blocking chains and the rest. A session with several blockers stands below one of them. */
export function arrangeSessions(sessions: SessionState[]): Pick<SessionList, 'blocking' | 'others'> {
  const nodes = link(sessions);
  const involved = nodes.filter(({ session, waiters }) => session.blockedBy.length > 0 || waiters.length > 0);
  const chains = involved.filter((node) => node.blockers.length === 0).map(placeFrom);
  // What is left has no top, so it hangs from a cycle.
  for (const node of involved) {
    if (node.isPlaced) continue;
    const cycle = cycleAbove(node);
    for (const member of cycle) member.role = 'cycle';
    chains.push(placeFrom(cycle[0]));
  }

  const others = nodes.filter((node) => !node.isPlaced && !node.session.isSystem).map((node) => node.session);
  return {
    blocking: chains.sort((left, right) => right.length - left.length).flat(),
    others: [...others.filter((session) => session.command), ...others.filter((session) => !session.command)],
  };
}

function link(sessions: SessionState[]): Node[] {
  const nodes = sessions.map((session): Node => ({ session, blockers: [], waiters: [], isPlaced: false }));
  const byId = new Map(nodes.map((node) => [node.session.id, node]));
  for (const node of nodes) {
    node.blockers = node.session.blockedBy.flatMap((id) => byId.get(id) ?? []);
    for (const blocker of node.blockers) {
      blocker.waiters.push(node);
      if (blocker.session.blockedBy.length === 0) blocker.role = 'head';
    }
  }
  return nodes;
}

/** Depth first, with a stack of its own, because a queue for one row can be thousands deep. */
function placeFrom(top: Node): PlacedSession[] {
  const chain: PlacedSession[] = [];
  const stack = [{ node: top, depth: 0 }];
  for (let next = stack.pop(); next; next = stack.pop()) {
    const { node, depth } = next;
    if (node.isPlaced) continue;
    node.isPlaced = true;
    chain.push({ session: node.session, depth, role: node.role });
    for (const waiter of [...node.waiters].reverse()) stack.push({ node: waiter, depth: depth + 1 });
  }
  return chain;
}

function cycleAbove(start: Node): Node[] {
  const seen = new Set<Node>();
  let node = start;
  while (!seen.has(node)) {
    seen.add(node);
    node = node.blockers[0];
  }
  const path = [...seen];
  return path.slice(path.indexOf(node));
}
