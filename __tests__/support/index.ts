export * from './createMe';
export * from './createServices';
export * from './mockApi';
export * from './render';
