import type { Exporter } from '../src/services/services';

function download(text: string, type: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: `${type};charset=utf-8` }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A browser has no share sheet and cannot print to a file, so it downloads the page that a phone turns into the PDF. */
export const browserExporter: Exporter = {
  sharePdf: async (html, fileName) => download(html, 'text/html', `${fileName}.html`),
  shareText: async (text, fileName) => download(text, 'text/plain', fileName),
};
