export const importTaskLabels = {
  'imports.hazards': 'Imported hazards',
  'imports.incidents': 'Imported incidents',
  'imports.people': 'Imported people',
  'imports.places': 'Imported places',
  'imports.undo': 'Undid an import',
};
