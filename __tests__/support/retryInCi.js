// The Firestore emulator can fail a commit with UNKNOWN when it notifies a listener that has
// just closed, even another test's. CI logs the first failure and runs that test once more.
if (process.env.CI) jest.retryTimes(1, { logErrorsBeforeRetry: true });
