export const phoneCheckTaskLabels = {};
