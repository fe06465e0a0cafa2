import { replaceUnstorableCharacters } from '@safety/core/fields';
import { MAX_TITLE_LENGTH } from '@safety/core/incidents/reports';
import { compact } from 'es-toolkit';
import { truncateText } from '../../formats/truncate-text';

/** Makes both texts storable. An overlong title is shortened, and kept whole at the start of the notes. */
export function fitTitleAndNotes(title: string, notes: string): { title: string; notes: string } {
  const line = title.replace(/\s+/g, ' ').trim();
  const fullNotes = line.length > MAX_TITLE_LENGTH ? compact([line, notes]).join('\n\n') : notes;
  return {
    title: replaceUnstorableCharacters(truncateText(line, MAX_TITLE_LENGTH)),
    notes: replaceUnstorableCharacters(fullNotes.trim()),
  };
}
