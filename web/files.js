const DOWNLOAD_START_MS = 60_000;

/** Opens the browser's file chooser. Cancelling gives an empty list. */
export const chooseFiles = attributes =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      ...attributes,
    });
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });

const pickFile = async accept => {
  const [file] = await chooseFiles({ accept });
  return file ? { name: file.name, size: file.size, part: file } : null;
};

export const files = {
  share: async ({ name, type, bytes }) => {
    const href = URL.createObjectURL(new Blob([bytes], { type }));
    Object.assign(document.createElement('a'), {
      href,
      download: name,
    }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  },

  pickSpreadsheet: () => pickFile('.csv,.tsv,.txt,.xlsx'),

  pickImage: () => pickFile('image/png,image/jpeg,image/webp'),
};
