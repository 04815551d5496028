export * from '../../../server/testing';
export { useTestServer } from '../../../server/testing/vitest';
export * from './deviceStorage';
export * from './manualClock';
export * from './network';
export * from './tab';
export * from './truth';
