export {expect} from '@playwright/test';
export * from './apiClient';
export {executeSql} from './database';
export {startDevServer} from './devServer';
export * from './fixtures';
export * from './interactions';
export * from './navigation';
export * from './screenshots';
