const { expo } = require('@bedside/mobile/app.json');

module.exports = { ...expo, name: 'Bedside dev', slug: 'bedside-dev' };
