// Usage: node runWithBabel.js SCRIPT [ARGUMENT...]
// Runs a script that imports src/, which uses Metro's module conventions.
const path = require('node:path');

require('@babel/register')({
  cwd: path.resolve(__dirname, '../..'),
  configFile: false,
  plugins: ['@babel/plugin-transform-modules-commonjs'],
});

const [scriptPath] = process.argv.splice(2, 1);
require(path.resolve(scriptPath));
