// Lets Node import the device's migrations, which Babel inlines for the app and for Jest.
const { readFileSync } = require('node:fs');

require.extensions['.sql'] = (module, file) => {
  module.exports = readFileSync(file, 'utf8');
};
