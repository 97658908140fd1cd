import { openStoredProject, readStoredProject } from '../tests/support/storageHarness';
import { addLineItemsInSteps, updateEstimate } from './estimate/commands';
import { getEstimate, listLineItems } from './estimate/selectors';

const INPUT = { lines: [{ description: 'Curb' }, { description: 'Gutter' }] };

const listDescriptions = (project) => listLineItems(project).map((line) => line.description);

test('a command that ran in slices is saved', async () => {
  const { actions, services, getProject } = await openStoredProject();

  await actions.runCommandInSlices(addLineItemsInSteps, INPUT);
  await actions.flush();

  const storedProject = await readStoredProject(services, getProject().info.id);
  expect(listDescriptions(storedProject)).toEqual(['Stud wall', 'Curb', 'Gutter']);
});

test('one undo reverts all of its steps', async () => {
  const { actions, getProject } = await openStoredProject();
  await actions.runCommandInSlices(addLineItemsInSteps, INPUT);

  actions.undo();

  expect(listDescriptions(getProject())).toEqual(['Stud wall']);
});

test('a cancelled command changes nothing', async () => {
  const { actions, getProject } = await openStoredProject();
  const project = getProject();
  const controller = new AbortController();

  const promise = actions.runCommandInSlices(addLineItemsInSteps, INPUT, {
    signal: controller.signal,
  });
  controller.abort();

  await expect(promise).rejects.toMatchObject({ code: 'cancelled' });
  expect(getProject()).toBe(project);
});

test('an edit made between slices is kept', async () => {
  const { actions, getProject } = await openStoredProject();

  const promise = actions.runCommandInSlices(addLineItemsInSteps, INPUT);
  actions.runCommand(updateEstimate, { changes: { profitPct: 7 } });
  await promise;

  expect(getEstimate(getProject()).profitPct).toBe(7);
  expect(listDescriptions(getProject())).toEqual(['Stud wall', 'Curb', 'Gutter']);
});
