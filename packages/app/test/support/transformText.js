/** A Jest transformer that exports a file's text. */
module.exports = {
  process: (sourceText) => ({ code: `module.exports = ${JSON.stringify(sourceText)};` }),
};
