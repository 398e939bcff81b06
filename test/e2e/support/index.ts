export { captureScreen } from './capture-screen';
export { expect, test } from './fixtures';
export * from './actions';
