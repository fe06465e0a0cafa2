import type { CaseDetails } from '@safety/core/cases/views';

export interface CaseProps {
  details: CaseDetails;
}

export interface CaseDialogProps extends CaseProps {
  onClose: () => void;
}
