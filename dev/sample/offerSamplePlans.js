import { createSamplePlanSet, SAMPLE_FILE_NAME } from './createSamplePlanSet';

const SAMPLE_OPTION = 'Sample plan set';
const FILE_OPTION = 'Choose files';
const CACHE_KEY = 'sample/plans.pdf';

/** Returns filePicker with a first step that offers the sample plan set. */
export function offerSamplePlans({ filePicker, tileCache }, chooseOption) {
  async function pickSample() {
    const bytes = await createSamplePlanSet();
    await tileCache.put(CACHE_KEY, { bytes });
    return [{ uri: await tileCache.getUri(CACHE_KEY), name: SAMPLE_FILE_NAME, size: bytes.length }];
  }

  return {
    ...filePicker,
    async pickDocuments(kind) {
      const option =
        kind === 'plans'
          ? await chooseOption('Development build', [SAMPLE_OPTION, FILE_OPTION])
          : FILE_OPTION;
      if (option === SAMPLE_OPTION) return pickSample();
      return option === FILE_OPTION ? filePicker.pickDocuments(kind) : [];
    },
  };
}
