export * from './document';
export * from './evidenceSection';
export * from './markup';
export * from './renderStudentReport';
export * from './reportContext';
export * from './studentReport';
export * from './styles';
export * from './words';
