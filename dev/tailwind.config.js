// NativeWind starts the Tailwind CLI without a config path, so the preview's
// CLI reads this file from its working directory.
module.exports = {
  ...require('../tailwind.config'),
  content: ['../App.tsx', '../src/**/*.{ts,tsx}', './**/*.tsx'],
};
