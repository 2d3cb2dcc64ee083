/**
 * A page can't render a PDF, so this yields the HTML itself, which the browser can print.
 * @type {typeof import('../../src/adapters/printing').printing}
 */
export const browserPrinting = {
  async createPdf(html) {
    return URL.createObjectURL(new Blob([html], { type: 'text/html' }));
  },
};
