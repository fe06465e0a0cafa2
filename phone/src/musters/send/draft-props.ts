import type { RequestDraft } from '@safety/core/musters/draft';

export type DraftErrors = Partial<Record<keyof RequestDraft, string>>;

export interface DraftFieldProps {
  draft: RequestDraft;
  errors: DraftErrors;
  onChange: (changes: Partial<RequestDraft>) => void;
}
