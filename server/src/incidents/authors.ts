import type { Author, Incident } from '@safety/core/incidents/records';
import type { Viewer } from '@safety/core/viewer';
import { sql } from 'kysely';
import { observeRenames, type NamesByUserId } from '../accounts/renames';

export function toAuthor({ userId, displayName }: Viewer): Author {
  return { userId, name: displayName };
}

function renameAuthors(incident: Incident, names: NamesByUserId): Incident {
  function rename<Entry extends { author: Author | null }>(entry: Entry): Entry {
    const name = entry.author && names.get(entry.author.userId);
    return name ? { ...entry, author: { ...entry.author, name } } : entry;
  }
  return {
    ...incident,
    updates: incident.updates.map(rename),
    decisions: incident.decisions.map(rename),
    versions: incident.versions.map((version) => ({
      ...rename(version),
      redaction: version.redaction && rename(version.redaction),
    })),
  };
}

export const followAuthorNames = observeRenames(async (tx, names) => {
  const patterns = [...names.keys()].map((userId) => `%${userId}%`);
  // The first condition is that of the index incidents_with_authors.
  const incidents = await tx.find('incident', (query) =>
    query.where(
      sql<boolean>`updates || decisions || versions <> '[]' AND (updates || decisions || versions)::text LIKE ANY(${patterns})`,
    ),
  );
  for (const incident of incidents) tx.update('incident', renameAuthors(incident, names));
});
