// An imported archive evaluates to its path, which the test services' `readAsset` reads.
module.exports = {
  process: (_source, filePath) => ({ code: `module.exports = ${JSON.stringify(filePath)};` }),
};
