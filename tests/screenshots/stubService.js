/**
 * Replaces a method of one of the running app's services. outcome is 'resolve', 'pending', or
 * 'reject' with an AppError that has the optional code.
 */
export async function stubService(page, serviceName, methodName, { outcome, code }) {
  await page.evaluate(
    (stub) => {
      const error = Object.assign(new Error('stubbed failure'), {
        name: 'AppError',
        code: stub.code,
        details: {},
      });
      globalThis.tallyrod.services[stub.serviceName][stub.methodName] = () =>
        new Promise((resolve, reject) => {
          if (stub.outcome === 'resolve') resolve();
          if (stub.outcome === 'reject') reject(error);
        });
    },
    { serviceName, methodName, outcome, code },
  );
}
