import type { FilePicker, PickedFile } from '@/services/files';

function openFileChooser(accept: string, multiple: boolean): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
  return new Promise((resolve) => {
    input.addEventListener('cancel', () => resolve([]));
    // Each result stays a browser File, which is what the browser's FormData accepts.
    input.addEventListener('change', () =>
      resolve(
        Array.from(input.files ?? [], (file) =>
          Object.assign(file, { uri: URL.createObjectURL(file) }),
        ),
      ),
    );
    input.click();
  });
}

export const previewFilePicker: FilePicker = {
  pickPhotos: (maxCount) => openFileChooser('image/jpeg,image/png', maxCount > 1),
  pickDocuments: () => openFileChooser('application/pdf,image/jpeg,image/png', true),
};
