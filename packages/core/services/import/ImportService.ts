import type { Ports } from '@core/ports/ports';
import type { SqlClient } from '@core/ports/sqlClient';
import { fetchReply } from '@core/results/fetchReply';
import type { CatalogService } from '../catalog/CatalogService';
import type { LinkService } from '../links/LinkService';
import { ImportRun, type RunOptions } from './ImportRun';
import { openSource } from './openSource';
import type { ImportPlan } from './plan';
import type { ImportReport } from './report';
import type { Source } from './source';
import { beginImport, createTable } from './statements';

type Needs = Pick<Ports, 'files' | 'sqlite'> & { links: LinkService; catalog: CatalogService };

/** A file becomes a `Source`, one of its tables a `Reading`, and that with a target an `ImportPlan`, which is run. */
export class ImportService {
  constructor(private readonly needs: Needs) {}

  /** Undefined when the user closes the picker. */
  async pick(): Promise<Source | undefined> {
    const file = await this.needs.files.pick();
    try {
      return file && (await openSource(file, this.needs.sqlite));
    } finally {
      file?.discard();
    }
  }

  /** It rejects only before any row is sent. Closing its own session rolls back a batch that was broken off. */
  async run(connectionId: string, plan: ImportPlan, options: RunOptions = {}): Promise<ImportReport> {
    const session = await this.needs.links.open(connectionId, { signal: options.signal });
    try {
      const intoTable = plan.createsTable ? await this.create(connectionId, session, plan, options.signal) : plan;
      await fetchReply(session, beginImport(intoTable), options.signal);
      return await new ImportRun(session, intoTable, options).run();
    } finally {
      session.close();
    }
  }

  /** Gives the plan with the columns as the server made them, since only it knows their code pages. */
  private async create(connectionId: string, session: SqlClient, plan: ImportPlan, signal?: AbortSignal) {
    await fetchReply(session, createTable(plan), signal);
    const { columns } = await this.needs.catalog.describe(connectionId, plan.target, signal);
    return { ...plan, mapping: plan.mapping.map((column) => column && columns.shift()) };
  }
}
