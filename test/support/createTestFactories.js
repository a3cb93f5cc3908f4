export { createTestFactories, TEST_POINT } from '../../dev/client/createTestFactories.js';
