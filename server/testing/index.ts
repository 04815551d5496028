export * from './client';
export * from './meeting';
export * from './server';
export * from './stand-ins';
