export const textTaskLabels = {};
