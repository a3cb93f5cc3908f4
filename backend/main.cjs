// Cloud Functions needs one named export per function, and an ES module cannot compute its names.
module.exports = require('./index.js').functions;
