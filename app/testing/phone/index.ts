export * from './app';
export * from './system';
export * from './user';
