export const phoneCheckPushKinds = {};
