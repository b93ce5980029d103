export * from './documentStates';
export * from './draftContent';
export * from './fileChanges';
export * from './fileCursor';
export * from './fileSearch';
export * from './redaction';
export * from './uploads';
