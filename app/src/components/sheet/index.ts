export * from './Confirm';
export * from './Menu';
export * from './Sheet';
