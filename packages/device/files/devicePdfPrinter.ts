import { shareFile } from '@core/files/shareFile';
import { CulvertError } from '@core/ports/errors';
import type { PdfPrinter } from '@core/ports/pdfPrinter';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { createOutgoingFile } from './outgoingFile';

export const devicePdfPrinter: PdfPrinter = {
  async share(name, html, page) {
    const { uri } = await printToFileAsync({ html, ...page }).catch((cause) => {
      throw new CulvertError('storage', 'The phone could not make the PDF.', { hint: 'Try again.', cause });
    });
    // The printed file has a random name, so a copy is shared.
    const printed = new File(uri);
    try {
      await shareFile({ create: createOutgoingFile }, name, 'application/pdf', await printed.bytes());
    } finally {
      printed.delete();
    }
  },
};
