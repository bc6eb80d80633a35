module.exports = (api) => ({
  presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
  // Jest runs CommonJS, where `import()` is not allowed.
  plugins: api.env("test") ? ["@babel/plugin-transform-dynamic-import"] : [],
});
