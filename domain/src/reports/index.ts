export * from './audit';
export * from './auditActions';
export * from './calendar';
export * from './csv';
export * from './figures';
export * from './filters';
export * from './overview';
export * from './records';
