import { downloadBlob } from './downloadBlob';
import type { Printer } from '../../src/services/device/transfer';

export const browserPrinter: Printer = {
  async printHtml(html) {
    const frame = document.createElement('iframe');
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
    frame.srcdoc = html;
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
    frame.contentWindow?.print();
  },

  // A page cannot render a PDF without the print dialog, so this downloads the HTML instead.
  async sharePdf(html, baseName) {
    downloadBlob(new Blob([html], { type: 'text/html' }), `${baseName}.html`);
  },
};
