module.exports = require('../app/tailwind.config');
