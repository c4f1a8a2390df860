module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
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
