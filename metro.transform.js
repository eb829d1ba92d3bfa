/**
 * Expo's options, with React Native's default of `inlineRequires`: a module is
 * evaluated on first use, so the launch skips other screens and their libraries.
 */
async function getTransformOptions() {
  return {
    transform: { experimentalImportSupport: true, inlineRequires: true },
  };
}

module.exports = { getTransformOptions };
