import { type DiagramStyle, printedDiagram } from '@core/diagram/documents';
import { layOutDiagram } from '@core/diagram/layOutDiagram';
import type { Diagram } from '@core/diagram/model';
import type { PdfPrinter } from '@core/ports/pdfPrinter';
import type { ObjectName } from '../catalog/databaseObject';
import { fetchUnlessLocked } from '../catalog/lockTimeout';
import type { LinkService } from '../links/LinkService';
import { entitiesRequest } from './entitiesRequest';
import { readEntities } from './readEntities';

export class DiagramService {
  constructor(private readonly needs: { links: LinkService; pdfPrinter: PdfPrinter }) {}

  /** One round trip. `tables` come from `chooseTables`: at least one, and at most `MAX_TABLES`. */
  async load(connectionId: string, tables: ObjectName[], signal?: AbortSignal): Promise<Diagram> {
    const session = await this.needs.links.client(connectionId, 'browse', signal);
    const { resultSets } = await fetchUnlessLocked(session, entitiesRequest(tables), signal);
    return layOutDiagram(readEntities(resultSets));
  }

  sharePdf(name: string, diagram: Diagram, style: DiagramStyle): Promise<void> {
    const { html, page } = printedDiagram(diagram, style);
    return this.needs.pdfPrinter.share(`${name}.pdf`, html, page);
  }
}
