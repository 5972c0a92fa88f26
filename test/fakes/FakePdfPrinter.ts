import type { PageSize, PdfPrinter } from '@core/ports/pdfPrinter';

export class FakePdfPrinter implements PdfPrinter {
  readonly shared: { name: string; html: string; page: PageSize }[] = [];

  async share(name: string, html: string, page: PageSize): Promise<void> {
    this.shared.push({ name, html, page });
  }
}
