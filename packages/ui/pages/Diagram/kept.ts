import { type Diagram, withMovesOf } from '@core/diagram/model';
import { EVERY_TABLE, type TableChoice } from '@core/services/diagram/chooseTables';
import { atom, useAtom, useStore } from 'jotai';
import { useEffect, useState } from 'react';

const choicesAtom = atom<Record<string, TableChoice | undefined>>({});
const arrangementsAtom = atom<Record<string, Diagram | undefined>>({});

/** The tables that a connection's diagram shows, kept while the app runs. */
export function useKeptChoice(connectionId: string) {
  const [choices, setChoices] = useAtom(choicesAtom);
  const setChoice = (choice: TableChoice) => setChoices((last) => ({ ...last, [connectionId]: choice }));
  return [choices[connectionId] ?? EVERY_TABLE, setChoice] as const;
}

/** A diagram as the user has arranged it, kept under `id` while the app runs. */
export function useKeptArrangement(id: string, laidOut: Diagram) {
  const store = useStore();
  const [diagram, setDiagram] = useState(() => withMovesOf(store.get(arrangementsAtom)[id] ?? laidOut, laidOut));
  useEffect(() => store.set(arrangementsAtom, (last) => ({ ...last, [id]: diagram })), [store, id, diagram]);
  return [diagram, setDiagram] as const;
}
