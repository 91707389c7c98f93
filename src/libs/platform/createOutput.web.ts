import { browserFileAt, browserFiles } from './browserFiles';
import type { Output } from './types';

/** A page cannot make a PDF itself: it keeps the HTML, and the browser's print dialog makes the PDF. */
export function createOutput(): Output {
  // Neither says when the browser has done with it, so each is kept until the next one.
  let printed: HTMLIFrameElement | undefined;
  let downloadUrl = '';

  return {
    async printToFile(html, stem) {
      const path = `${stem}.html`;
      await browserFiles.write(path, html);
      return path;
    },
    openPrintDialog(html) {
      printed?.remove();
      const frame = (printed = document.createElement('iframe'));
      frame.sandbox.add('allow-same-origin', 'allow-modals');
      frame.hidden = true;
      frame.srcdoc = html;
      frame.onload = () => frame.contentWindow?.print();
      document.body.append(frame);
    },
    async share(path) {
      const file = await browserFileAt(path);
      URL.revokeObjectURL(downloadUrl);
      downloadUrl = URL.createObjectURL(file);
      Object.assign(document.createElement('a'), { href: downloadUrl, download: file.name }).click();
      return true;
    },
  };
}
