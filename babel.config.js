// The browser's libraries re-export everything from one index, which only Babel's own transform makes lazy.
module.exports = { presets: [['babel-preset-expo', { web: { lazyImports: () => true } }]] };
