// Lets ESLint follow `#core/…` imports, so that a misspelt name from core is caught.
const fs = require("node:fs");
const path = require("node:path");

exports.interfaceVersion = 2;

exports.resolve = (source) => {
  const file = path.join(__dirname, "../core/src", `${source.replace("#core/", "")}.js`);
  return source.startsWith("#core/") && fs.existsSync(file)
    ? { found: true, path: file }
    : { found: false };
};
