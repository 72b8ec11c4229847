module.exports = require('../app/metro.base')(__dirname);
