import { sum } from 'd3-array';
import type { HoldsUnreadable } from './RecordStore';

/** The screen that reports a record. `settings` stands for every kind that has no screen of its own. */
export type UnreadableGroup =
  'connections' | 'sshKeys' | 'hostKeys' | 'queries' | 'scripts' | 'charts' | 'ai' | 'settings';

/** Lets the user give up the records that cannot be read. */
export class UnreadableService {
  constructor(private readonly stores: Record<UnreadableGroup, HoldsUnreadable[]>) {}

  async count(group: UnreadableGroup): Promise<number> {
    return sum(await Promise.all(this.stores[group].map((store) => store.countUnreadable())));
  }

  /** Their secrets go with them. What other devices hold stays, and sync may bring it back. */
  async remove(group: UnreadableGroup): Promise<void> {
    for (const store of this.stores[group]) await store.removeUnreadable();
  }
}
