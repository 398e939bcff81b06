module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  // zod uses `export * as`, which the React Native preset leaves untransformed.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  env: {
    // Jest cannot run the `import()` of a lazily loaded screen.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
