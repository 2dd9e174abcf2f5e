import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const RESOURCE_MIRROR = path.resolve(PROJECT_DIRECTORY, process.env.RESOURCE_MIRROR || '../shared/resources');
export const EVALUATION_DIRECTORY = path.resolve(PROJECT_DIRECTORY, process.env.EVALUATION_DIRECTORY || '../shared/data');
/** The DATA_DIRECTORY that all tests share, so that each build runs once. */
export const TEST_DATA_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache', 'test-data');
