export const readBlob = async uri => (await fetch(uri)).blob();

/** Converts a browser File to the `{uri, name, mimeType}` that the app expects. */
export const createLocalFile = file => ({
  uri: URL.createObjectURL(file),
  name: file.name,
  size: file.size,
  mimeType: file.type || 'application/octet-stream',
});

/** Opens the file dialog and resolves with the selected files, none if it is cancelled. */
export const selectFiles = ({ accept = '', multiple = false } = {}) =>
  new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept, multiple, hidden: true });
    const resolveSelection = () => {
      input.remove();
      resolve([...input.files]);
    };
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    document.body.append(input);
    input.click();
  });
