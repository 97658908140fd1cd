// Long work is a generator function, named …InSteps, that yields wherever it may pause. The one
// implementation then runs either at once or in slices that leave the UI responsive.

import { assertNotCancelled } from './cancellation';
import { yieldToEventLoop } from './yieldToEventLoop';

const SLICE_MS = 25;

/** Returns a function that runs generatorFunction to its end and returns its result. */
export function toSynchronous(generatorFunction) {
  return (...args) => {
    const steps = generatorFunction(...args);
    let step = steps.next();
    while (!step.done) step = steps.next();
    return step.value;
  };
}

/** Resolves to the result of steps, a generator. Rejects with a cancellation once signal aborts. */
export async function runInSlices(steps, signal) {
  let step;
  do {
    await yieldToEventLoop();
    assertNotCancelled(signal);
    const deadline = Date.now() + SLICE_MS;
    do step = steps.next();
    while (!step.done && Date.now() < deadline);
  } while (!step.done);
  return step.value;
}

/** Like values.forEach(visit), with one step for each value. */
export function* forEachInSteps(values, visit) {
  for (let index = 0; index < values.length; index += 1) {
    visit(values[index], index);
    yield;
  }
}

/** Like values.map(transform), with one step for each value. */
export function* mapInSteps(values, transform) {
  const results = [];
  yield* forEachInSteps(values, (value, index) => results.push(transform(value, index)));
  return results;
}

/** Like values.flatMap(listInSteps), for a generator function that returns an array. */
export function* flatMapInSteps(values, listInSteps) {
  const lists = [];
  for (const value of values) lists.push(yield* listInSteps(value));
  return lists.flat();
}
