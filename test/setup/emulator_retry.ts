// The Firestore emulator can miss a write that commits while a listener is starting: 1 time in 400 when the bare SDK
// forces the two together. A test gets a second attempt, and the error of the first is still printed.
jest.retryTimes(1, {logErrorsBeforeRetry: true});
