import type { RunSet } from '@core/results/run';
import { useNavigation } from '@react-navigation/native';
import { atom, useAtom, useSetAtom } from 'jotai';
import { useEffect, useState } from 'react';

export interface ResultToChart {
  set: RunSet;
  setIndex: number;
  fetchedAt: string;
  sql: string;
  connectionId: string;
  /** The saved query that has exactly this SQL and connection. Without one, saving the chart saves a query too. */
  queryId?: string;
}

/** Rows are too large to travel as a route's parameter. */
const resultAtom = atom<ResultToChart | undefined>(undefined);

/** Opens the builder on rows that are already on the phone. */
export function useChartThis() {
  const navigation = useNavigation();
  const setResult = useSetAtom(resultAtom);
  return (result: ResultToChart) => {
    setResult(result);
    navigation.navigate('ChartBuilder', {});
  };
}

/** Takes over what `useChartThis` was given, so that the rows are freed with the screen. */
export function useResultToChart(): ResultToChart | undefined {
  const [offered, setOffered] = useAtom(resultAtom);
  const [taken] = useState(offered);
  useEffect(() => setOffered(undefined), [setOffered]);
  return taken;
}
