/** Deletes the stored chunk that contains searchText, after closing the open project. */
export async function damageLatestSave(page, searchText) {
  await page.evaluate(async (text) => {
    const { services, projectStore } = globalThis.tallyrod;
    await projectStore.actions.closeProject();
    const entries = await services.keyValueStore.multiGet(
      await services.keyValueStore.getAllKeys(),
    );
    const [key] = entries.find(([, value]) => value.includes(text));
    await services.keyValueStore.removeItem(key);
  }, searchText);
}

/** Saves a new label on every measurement of A-101. */
export async function relabelMeasurements(page, label) {
  await page.evaluate(async (newLabel) => {
    const { actions } = globalThis.tallyrod.projectStore;
    actions.runCommand((draft) => {
      for (const measurement of Object.values(draft.measurements['A-101']))
        measurement.label = newLabel;
    });
    await actions.flush();
  }, label);
}
