import expoMetroConfig from 'expo/metro-config.js';

/** With `inlineRequires`, a module is evaluated at its first use, so SOS does not wait for ciphers or forms. */
export function createMetroConfig(projectDirectory) {
  const config = expoMetroConfig.getDefaultConfig(projectDirectory);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

export default createMetroConfig(import.meta.dirname);
