module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Must be first. It memoizes only the functions marked 'use memo', and fails the build if it cannot.
    [
      'react-compiler',
      {compilationMode: 'annotation', panicThreshold: 'all_errors'},
    ],
    [
      'module-resolver',
      {cwd: __dirname, alias: {'~testing': './testing', '~': './src'}},
    ],
    // zod's ES modules use `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
