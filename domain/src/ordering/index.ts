export * from './planStopOrder';
