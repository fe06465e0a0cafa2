import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

/** The props of a dialog that creates the record `id`, or edits it if it exists. */
export interface EditorProps {
  id: string;
  onClose: () => void;
}

interface Editor {
  /** Null while the dialog is closed. */
  props: EditorProps | null;
  openNew: () => void;
  openExisting: (id: string) => void;
}

/** A new record's id is fixed when its dialog opens, so a retried save cannot create it twice. */
export function useEditor(): Editor {
  const [id, setId] = useState<string | null>(null);
  return {
    props: id === null ? null : { id, onClose: () => setId(null) },
    openNew: () => setId(createUuid()),
    openExisting: setId,
  };
}
