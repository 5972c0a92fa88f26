import type { PdfPrinter } from '@core/ports/pdfPrinter';

const FRAME_ID = 'printed';

/** The browser's print dialog, which can save a PDF, stands in for the phone's PDF writer and share sheet. */
export const browserPdfPrinter: PdfPrinter = {
  async share(name, html) {
    document.getElementById(FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement('iframe'), {
      id: FRAME_ID,
      title: name,
      srcdoc: html,
      hidden: true,
    });
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },
};
