require('tsx/cjs');

const {createAppConfig} = require('../app.config.ts');

const config = createAppConfig('..');

module.exports = {...config, platforms: [...config.platforms, 'web'], web: {favicon: config.icon}};
