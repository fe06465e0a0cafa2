import { useSession } from '@safety/client/react/session-hooks';
import type { ColumnMapping } from '@safety/core/imports/report';
import type { ImportProgress, ImportResult } from '@safety/core/imports/upload';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { uploadFile, type ImportRequest } from './upload-file';

interface ImportState {
  upload: UseMutationResult<ImportResult, Error, ImportRequest>;
  /** Null until the server has received the file. */
  progress: ImportProgress | null;
  /** The current file's latest mapping. It stays while a corrected one is being previewed. */
  mapping: ColumnMapping | null;
}

/** Each upload replaces the one before it. The server finishes a real import even if its request is aborted. */
export function useImport(): ImportState {
  const { api } = useSession();
  const controllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [latest, setLatest] = useState<{ file: File; mapping: ColumnMapping } | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const upload = useMutation({
    mutationFn(request: ImportRequest) {
      controllerRef.current?.abort();
      const controller = new AbortController();
      // Leaving the page must not cut a real import's upload short.
      controllerRef.current = request.dryRun ? controller : null;
      setProgress(null);
      return uploadFile(api, request, controller.signal, setProgress);
    },
    onSuccess({ report: { mapping } }, { file }) {
      if (mapping) setLatest({ file, mapping });
    },
  });
  return {
    upload,
    progress,
    mapping: latest && latest.file === upload.variables?.file ? latest.mapping : null,
  };
}
