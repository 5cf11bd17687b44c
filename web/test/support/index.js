export {expect} from '@playwright/test';
export * from './actions.js';
export {checkPage} from './checkPage.js';
export {test} from './fixtures.js';
