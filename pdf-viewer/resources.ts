// Reads the files that scripts/buildPdfViewer.ts embeds in the page, each under its file name.

function readEmbeddedText(fileName: string): string {
  const text = document.getElementById(fileName)?.textContent;
  if (!text) throw new Error(`fileName=${fileName} is not embedded in the page`);
  return text;
}

/** A page with a file: address can start only a classic worker, and only from a blob. */
export function createWorker(): Worker {
  const source = new Blob([readEmbeddedText('worker.js')], { type: 'text/javascript' });
  return new Worker(URL.createObjectURL(source));
}

/** Gives pdf.js its image decoders, symbol fonts and character maps, with no network request. */
export class EmbeddedDataFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    return Uint8Array.from(atob(readEmbeddedText(filename)), (byte) => byte.charCodeAt(0));
  }
}
