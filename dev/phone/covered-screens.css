/*
 * On a handset a covered screen keeps its layout. On the web React Navigation gives it `display: none`,
 * under which every row measures 0 pixels and a virtualized list mounts all of them.
 */
div[style*='display: none']:is([aria-hidden='true'], :has(> div[aria-hidden='true'])) {
  display: flex !important;
  visibility: hidden;
}
