module.exports = {
  ...require('../app.config'),
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
  extra: { apiPort: process.env.PORT ?? '8080' },
};
