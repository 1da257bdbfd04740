const babel = require('babel-jest').createTransformer();

/** Babel gives both platforms the same code, so its cache leaves out Jest's settings for each. */
module.exports = {
  process: babel.process,
  getCacheKey: (source, file, options) =>
    babel.getCacheKey(source, file, { ...options, configString: '' }),
};
