import { browserFiles } from './browserFiles';

/** A web page cannot write a PDF, so this downloads the HTML that a phone would print. */
export const browserPrinter = {
  sharePdf: ({ name, html }) =>
    browserFiles.shareFile({
      name: name.replace(/\.pdf$/, '.html'),
      mimeType: 'text/html',
      bytes: new TextEncoder().encode(html),
    }),
};
