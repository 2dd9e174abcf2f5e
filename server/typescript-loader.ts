/** Node options with which a worker thread or child process loads TypeScript files. */
export const TYPESCRIPT_EXEC_ARGV = ['--require', require.resolve('tsx/cjs')];
