export const formatQueuedHeader = (durationMs) => ({ 'queued-for-ms': String(durationMs) });
