const appConfig = require('../app.config');

module.exports = {
  ...appConfig,
  platforms: [...appConfig.platforms, 'web'],
  web: { output: 'single' },
  extra: { serverPort: process.env.PORT ?? 3000 },
};
