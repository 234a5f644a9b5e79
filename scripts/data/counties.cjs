// CommonJS, because `require` is the one way to load JSON that both Node 20 and Jest accept.
exports.countyTopology = require('us-atlas/counties-10m.json');
