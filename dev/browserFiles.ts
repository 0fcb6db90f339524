import type { Files, IncomingFile, OutgoingFile } from '../src/utils/services/files';

function incoming(files: FileList | null | undefined): IncomingFile[] {
  return Array.from(files ?? [], file => ({
    name: file.name,
    size: file.size,
    read: async length => new Uint8Array(await file.slice(0, length).arrayBuffer()),
  }));
}

function download({ name, mimeType, content }: OutgoingFile): void {
  const href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

/** Saving and sharing both download. Dropping files on the page stands in for opening them from another app. */
export const browserFiles: Files = {
  pick: ({ multiple }) =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), { type: 'file', multiple });
      input.onchange = input.oncancel = (): void => resolve(incoming(input.files));
      input.click();
    }),
  async save(file) {
    download(file);
    return true;
  },
  share: async file => download(file),
  onOpened(listener) {
    const listening = new AbortController();
    const onDrag = (event: DragEvent): void => {
      event.preventDefault();
      if (event.type === 'drop') listener(incoming(event.dataTransfer?.files));
    };
    addEventListener('dragover', onDrag, listening);
    addEventListener('drop', onDrag, listening);
    return () => listening.abort();
  },
};
