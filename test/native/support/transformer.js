const babel = require('babel-jest').createTransformer();

// Babel's output is the same for both platforms, so their Jest settings stay out of the cache key.
module.exports = {
  process: babel.process,
  getCacheKey: (source, path, options) =>
    babel.getCacheKey(source, path, {...options, configString: ''}),
};
