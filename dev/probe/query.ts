import type { Run } from '@core/results/run';
import { exactText } from '@core/values/exactText';
import type { Command } from './command';
import { createProbeServices } from './probeServices';
import { runSql } from './runSql';

export const query: Command = {
  parameters: ['CONNECTION.json', 'SQL'],
  async run(connectionPath, sql) {
    const run = await runSql(createProbeServices(), connectionPath, sql);
    const resultSets = run.resultSets.map(({ columns, rows, truncated }) => ({
      columns: columns.map(({ name }) => name),
      rows: rows.map((row) =>
        row.map((value, index) => (value === null ? null : exactText(columns[index].type, value))),
      ),
      truncated,
    }));
    return { resultSets, messages: messagesOf(run) };
  },
};

function messagesOf({ messages, leftOut }: Run) {
  const kept = messages.filter((message) => message.kind !== 'rowCount').map(({ kind, text }) => ({ kind, text }));
  if (leftOut.resultSets + leftOut.messages === 0) return kept;
  return [
    ...kept,
    { kind: 'info', text: `Not shown: ${leftOut.resultSets} result sets and ${leftOut.messages} messages.` },
  ];
}
