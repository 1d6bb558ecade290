module.exports = require("@slipface/app/babel.config");
