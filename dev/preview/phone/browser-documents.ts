import type { Documents } from '../../../src/services/files';
import { assertDocumentSize } from '../../../test/fakes/content';

function chooseFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Opens through the browser's file chooser and saves as a download. */
export const browserDocuments: Documents = {
  async openDocument(maxBytes) {
    const file = await chooseFile();
    if (!file) {
      return null;
    }
    assertDocumentSize(file.size, maxBytes);
    const decoder = new TextDecoder('utf-8', { ignoreBOM: true });
    return { name: file.name, text: decoder.decode(await file.arrayBuffer()) };
  },
  async saveDocument(name, mimeType, text) {
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.click();
    URL.revokeObjectURL(link.href);
    return true;
  },
};
