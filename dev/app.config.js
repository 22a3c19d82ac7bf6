const { name, slug, scheme, userInterfaceStyle, android } = require('../app.json').expo;

// Native settings belong to the development build, which is made from the root project.
module.exports = { name, slug, scheme, userInterfaceStyle, android: { package: android.package } };
