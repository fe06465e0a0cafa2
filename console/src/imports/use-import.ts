import { useSession } from '@safety/client/react/session-hooks';
import type { ColumnMapping, ImportOptions } from '@safety/core/imports/report';
import type { ImportProgress, ImportResult } from '@safety/core/imports/upload';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { uploadFile, type ImportRequest } from './upload-file';

interface Reading {
  file: File;
  mapping: ColumnMapping;
  options: ImportOptions;
}

interface ImportState {
  upload: UseMutationResult<ImportResult, Error, ImportRequest>;
  /** Null until the server has received the file. */
  progress: ImportProgress | null;
  /** How the server last read the current file. It stays while a correction is being previewed. */
  reading: Reading | null;
}

/** Each upload replaces the one before it. The server finishes a real import even if its request is aborted. */
export function useImport(): ImportState {
  const { api } = useSession();
  const controllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [latest, setLatest] = useState<Reading | null>(null);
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
    onSuccess({ report: { mapping, options } }, { file }) {
      if (mapping) setLatest({ file, mapping, options });
    },
  });
  return {
    upload,
    progress,
    reading: latest?.file === upload.variables?.file ? latest : null,
  };
}
