export { createServer, type ServerParts } from './createServer';
export { openPostgresStore } from './store/postgresStore';
