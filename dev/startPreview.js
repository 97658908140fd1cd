import { registerRootComponent } from 'expo';

/**
 * The navigator gives a covered screen display: none in a browser. Its rows would measure 0 px, and
 * a virtualized list would render all of them, so the #root rule keeps its layout, as a phone does.
 */
const PAGE_STYLE = `
  html, body { overscroll-behavior: none; }
  body { user-select: none; }
  #root div[style*='display: none'] { display: flex !important; content-visibility: hidden; }
  /* The toast's container sets box-none in an inline style, which only a phone understands. */
  div[style*='position: fixed']:has([role='status']) { pointer-events: none; }
`;

async function loadCanvasKit() {
  await new Promise((resolve, reject) => {
    document.head.append(
      Object.assign(document.createElement('script'), {
        src: '/canvaskit.js',
        onload: resolve,
        onerror: reject,
      }),
    );
  });
  globalThis.CanvasKit = await globalThis.CanvasKitInit({ locateFile: (name) => `/${name}` });
}

/** Skia's browser build reads globalThis.CanvasKit on import, so the app loads afterwards. */
export async function startPreview() {
  document.head.append(Object.assign(document.createElement('style'), { textContent: PAGE_STYLE }));
  await loadCanvasKit();
  const { createPreviewApp } = require('./preview/createPreviewApp');
  registerRootComponent(createPreviewApp());
}
