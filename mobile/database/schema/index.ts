export * from './device';
export * from './jobRows';
export * from './jobs';
export * from './setup';
