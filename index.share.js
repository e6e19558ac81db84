import { createSaveServices } from './src/platform/createSaveServices';
import { registerShareExtension } from './src/platform/registerShareExtension';

registerShareExtension(createSaveServices());
