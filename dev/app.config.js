module.exports = require('../app/app.config');
