/* eslint-disable @typescript-eslint/no-require-imports -- Metro registers assets through require. */
export const FONT_ASSETS = {
  'B612-Regular': require('./fonts/B612-Regular.otf') as number,
  'B612-Bold': require('./fonts/B612-Bold.otf') as number,
};

export const BRAND_MARK = require('../../assets/mark.png') as number;
