export * from './DetailPage';
export * from './NavigationBars';
export * from './PageFrame';
export * from './TabPage';
