const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** The top-level directories that each top-level directory may import from, besides itself. */
const ALLOWED_IMPORTS = {
    app: ['components'],
    components: ['hooks', 'db', 'modules', 'i18n', 'theme', 'utils'],
    hooks: ['db', 'modules', 'i18n', 'theme', 'utils'],
    db: ['modules', 'utils'],
    i18n: ['modules', 'utils'],
    modules: ['utils'],
    server: ['modules', 'utils'],
    scripts: ['server', 'modules', 'theme', 'utils'],
    plugins: [],
    theme: [],
    utils: [],
};
const TOOLING_DIRECTORIES = ['dev', 'test', 'bench'];
const DIRECTORIES = [...Object.keys(ALLOWED_IMPORTS), ...TOOLING_DIRECTORIES];

const zones = [
    ...Object.entries(ALLOWED_IMPORTS).map(([target, allowed]) => ({
        target,
        from: DIRECTORIES.filter(directory => directory !== target && !allowed.includes(directory)),
    })),
    { target: 'index.tsx', from: [...TOOLING_DIRECTORIES, 'server'] },
];

module.exports = defineConfig([
    globalIgnores(['**/dist', '**/.expo', '.data', '.cache', 'android', 'ios', 'dev/public/ort']),
    expoConfig,
    { rules: { 'import/no-restricted-paths': ['error', { zones }], 'react-hooks/exhaustive-deps': 'error' } },
    { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
