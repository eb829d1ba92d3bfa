// Metro resolves an imported asset to a numeric module id.
module.exports = 1;
