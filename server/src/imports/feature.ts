import type { FeatureFactory } from '../engine/feature';
import { RunningImports } from './running-imports';
import { registerUploadRoute } from './upload-route';

export const createImportsFeature: FeatureFactory = (engine) => {
  const runningImports = new RunningImports();
  return {
    registerRoutes: (app) => registerUploadRoute(app, engine, runningImports),
    close: () => runningImports.abortAll(),
  };
};
