export * from '../../../server/testing';
// Under its own name, the app's lint rules would take it for a React hook.
export { ownTestServer, useTestServer as sharedTestServer } from '../../../server/testing/vitest';
export * from './deviceStorage';
export * from './manualClock';
export * from './network';
export * from './tab';
export * from './truth';
