const MAX_BYTECODE_BYTES = 8_000_000;
const TEST_CREDENTIALS = ['demo@tonaseki.example', 'tonaseki-demo'];
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|server\/dev|e2e|__tests__)\/|(^|\/)node_modules\/react-native-web\//;

/**
 * Returns one message per release rule that the bundle violates.
 *
 * @param {object} bundle
 * @param {string[]} bundle.sourcePaths Source map entries, relative to the project root.
 * @param {string} bundle.code The JavaScript bundle.
 * @param {number} bundle.bytecodeBytes Size of the Hermes bytecode.
 * @param {string} bundle.apiUrl The EXPO_PUBLIC_API_URL of the build.
 * @returns {string[]}
 */
function findBundleViolations({sourcePaths, code, bytecodeBytes, apiUrl}) {
  const violations = [
    ...sourcePaths
      .filter(sourcePath => FORBIDDEN_SOURCE_PATTERN.test(sourcePath))
      .map(sourcePath => `contains the development module ${sourcePath}`),
    ...TEST_CREDENTIALS.filter(credential => code.includes(credential)).map(
      credential => `contains the test credential ${credential}`,
    ),
  ];
  // Without this rule, a change in the path format would disable the pattern above.
  if (!sourcePaths.includes('index.js')) {
    violations.push('source map does not list index.js');
  }
  if (!code.includes(apiUrl)) {
    violations.push(`does not contain EXPO_PUBLIC_API_URL ${apiUrl}`);
  }
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    violations.push(
      `bytecode must be at most ${MAX_BYTECODE_BYTES} bytes, got ${bytecodeBytes}`,
    );
  }
  return violations;
}

module.exports = {findBundleViolations};
