import { createTileLoader } from './createTileLoader';

const createLayer = (pageIndex) => ({
  sheet: { kind: 'pdf', fileUri: 'sources/a.pdf', pageIndex, widthPx: 2048, heightPx: 2048 },
  matrix: [1, 0, 0, 1, pageIndex * 2048, 0],
});
const WHOLE_SHEET = { box: [0, 0, 2000, 2000], scale: 0.5 };
const CLOSE_UP = { box: [0, 0, 100, 100], scale: 4 };
const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

function createLoader() {
  const requests = [];
  const onChange = jest.fn();
  const sheetDocuments = {
    findCachedTileUri: async () => null,
    getTileUri: (sheet, tile, { signal, batch }) =>
      new Promise((resolve) => requests.push({ sheet, tile, signal, batch, resolve })),
  };
  const loader = createTileLoader({
    sheetDocuments,
    images: { decode: async (uri) => uri, release: () => {} },
    pixelRatio: 1,
    onChange,
  });
  return {
    loader,
    requests,
    listDrawnImages: () => onChange.mock.lastCall[0].tilesByLayer[0].map(({ image }) => image),
  };
}

test('only the sheets in view are requested', () => {
  const { loader, requests } = createLoader();

  loader.update([0, 1, 2].map(createLayer), WHOLE_SHEET, null);

  expect(requests.map(({ sheet }) => sheet.pageIndex)).toEqual([0]);
});

test('the coarse tile stays drawn while a sharp one loads', async () => {
  const { loader, requests, listDrawnImages } = createLoader();
  loader.update([createLayer(0)], WHOLE_SHEET, null);
  requests[0].resolve('overview');
  await flushPromises();

  loader.update([createLayer(0)], CLOSE_UP, null);

  expect(listDrawnImages()).toEqual(['overview']);
});

test('a pending tile that leaves the view is cancelled', () => {
  const { loader, requests } = createLoader();
  loader.update([createLayer(0)], CLOSE_UP, null);

  loader.update([createLayer(0)], WHOLE_SHEET, null);

  expect(requests.map(({ signal }) => signal.aborted)).toEqual([false, true]);
});

test('after a pan, the batch covers only the tiles that entered the view', () => {
  const { loader, requests } = createLoader();
  loader.update([createLayer(0)], { box: [0, 0, 200, 500], scale: 4 }, null);

  loader.update([createLayer(0)], { box: [200, 0, 400, 500], scale: 4 }, null);

  expect(requests.at(-1).batch).toEqual({ scale: 4, x: 1024, y: 0, width: 1024, height: 2048 });
});
