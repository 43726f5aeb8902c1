export * from './accounts';
export * from './audit';
export * from './certificates';
export * from './jobRows';
export * from './jobs';
export * from './notifications';
export * from './reports';
export * from './setup';
