import { SqlError } from '../errors';
import type { Request } from '../request';
import { Cursor } from '../tsql/cursor';
import { type RpcCall, readRequest } from '../wire/requests';
import { report, runBatch } from './batch';
import { callProcedure } from './procedures';

const MOST_PARAMETERS = 2100;

/** Answers a batch or an RPC request. What goes wrong reaches the client as an error, and the session lives on. */
export async function answerRequest(request: Request, packetType: number, payload: Buffer): Promise<void> {
  const { session, reply } = request;
  session.isRunning = true;
  session.lastRequestTime = new Date();
  await reporting(request, async () => {
    const content = readRequest(packetType, payload);
    if (typeof content === 'string') {
      await runBatch({ ...request, sql: content });
      return;
    }
    for (const call of content) {
      await reporting(request, () => answerCall(request, call));
      reply.procedureDone();
    }
  });
  session.isRunning = false;
}

async function reporting(request: Request, work: () => Promise<void>): Promise<void> {
  try {
    if (!request.signal.aborted) await work();
  } catch (error) {
    if (!request.signal.aborted) report(request, error);
  }
}

async function answerCall(request: Request, { procedure, parameters }: RpcCall): Promise<void> {
  const { session, reply } = request;
  if (parameters.length > MOST_PARAMETERS) {
    throw new SqlError(
      8003,
      `The incoming request has too many parameters. The server supports a maximum of ${MOST_PARAMETERS} parameters. ` +
        'Reduce the number of parameters and resend the request.',
    );
  }
  session.lastSql = procedure;
  reply.returnStatus(await callProcedure(request, new Cursor(procedure).dottedName(), parameters));
  parameters.forEach((parameter, ordinal) => {
    if (parameter.output) reply.output(parameter, ordinal);
  });
}
