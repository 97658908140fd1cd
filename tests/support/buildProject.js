import { SHEET_SIZE } from '../../dev/sample/createPen';
import { SAMPLE_FILE_NAME, SAMPLE_SHEETS } from '../../dev/sample/createSamplePlanSet';
import { applyCommand } from '../../store/applyCommand';
import { createEmptyProject, insertRecord } from '../../store/records';

export const SAMPLE_FILE_KEY = 'sources/sample.pdf';
const CALIBRATED_AT = '2027-01-04T15:00:00.000Z';
const SAMPLE_SCALES = [null, 1 / 18, 20 / 72, 20 / 72];

/** Inserts a sheet whose id defaults to its name. A scaleFtPerPx marks it calibrated and checked. */
export function insertSheet(draft, { name, scaleFtPerPx = null, ...fields }) {
  const calibratedAt = scaleFtPerPx && CALIBRATED_AT;
  return insertRecord(draft, 'sheets', {
    id: name,
    name,
    nameSource: 'titleBlock',
    projectId: draft.info.id,
    fileUri: SAMPLE_FILE_KEY,
    fileName: SAMPLE_FILE_NAME,
    kind: 'pdf',
    pageIndex: 0,
    widthPx: SHEET_SIZE[0],
    heightPx: SHEET_SIZE[1],
    order: Object.keys(draft.sheets).length,
    scaleFtPerPx,
    calibratedAt,
    scaleCheckedAt: calibratedAt,
    ...fields,
  });
}

/** Returns a project without sheets, after populate(draft), which may call any commands. */
export function buildProject(populate = () => {}, name = 'Mill Creek Shop') {
  return applyCommand(createEmptyProject({ name }), populate);
}

/** Like buildProject, on the sample set. Its sheet ids are G-001 (no scale), A-101, C-301, C-302. */
export function buildSampleProject(populate = () => {}, name) {
  return buildProject((draft) => {
    SAMPLE_SHEETS.forEach(({ number, title }, pageIndex) =>
      insertSheet(draft, {
        name: number,
        title,
        pageIndex,
        scaleFtPerPx: SAMPLE_SCALES[pageIndex],
      }),
    );
    populate(draft);
  }, name);
}
