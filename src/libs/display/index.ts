export * from './displaySettings';
