import { toBlob } from './browserStorage';

function createElement(tagName, properties) {
  return Object.assign(document.createElement(tagName), properties);
}

function pickFiles(accept, isMultiple) {
  return new Promise((resolve) => {
    const input = createElement('input', { type: 'file', accept, multiple: isMultiple });
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(
        [...input.files].map((file) => ({
          uri: URL.createObjectURL(file),
          name: file.name,
          size: file.size,
        })),
      );
    input.click();
  });
}

export const browserFilePicker = {
  pickDocuments: (kind) =>
    pickFiles(kind === 'plans' ? '.pdf,.jpg,.jpeg,.png' : '', kind === 'plans'),
  pickPhotos: () => pickFiles('.jpg,.jpeg,.png', true),
  readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
};

async function downloadFile({ fileName, content }) {
  createElement('a', {
    download: fileName,
    href: URL.createObjectURL(await toBlob(content)),
  }).click();
}

/** A page cannot print to a file, so a report downloads as the HTML that the phone prints. */
export const browserSharing = {
  shareFile: downloadFile,
  shareHtmlAsPdf: ({ fileName, html }) =>
    downloadFile({ fileName: `${fileName}.html`, content: { text: html } }),
};

/** Resolves to the chosen label, or to an empty string when dismissed. */
export function chooseOption(title, labels) {
  const dialog = createElement('dialog', {
    style: 'border: 0; border-radius: 12px; font: 15px sans-serif',
  });
  const buttons = labels.map((label) =>
    createElement('button', {
      textContent: label,
      style: 'display: block; width: 240px; height: 48px; margin-top: 8px',
      onclick: () => dialog.close(label),
    }),
  );
  dialog.append(title, ...buttons);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue);
    };
  });
}
