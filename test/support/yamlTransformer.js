const { parse } = require('yaml');

// A Jest transformer, so that each OpenAPI file is parsed once and not once per test file.
module.exports = {
    process: (sourceText) => ({ code: `module.exports = ${JSON.stringify(parse(sourceText))};` }),
};
