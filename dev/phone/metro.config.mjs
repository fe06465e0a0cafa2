import { createMetroConfig } from '../../phone/metro.config.mjs';

export default createMetroConfig(import.meta.dirname);
