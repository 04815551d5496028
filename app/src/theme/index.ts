export * from './metrics';
export * from './palette';
export * from './scheme';
export * from './textScale';
export * from './type';
