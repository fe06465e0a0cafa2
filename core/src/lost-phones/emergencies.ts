interface EmergencyFields {
  causes: { isFromLostPhone?: boolean }[];
  subjectType: string;
  drill: boolean;
  closedAt: string | null;
}

export const isFromLostPhone = ({ causes }: EmergencyFields): boolean =>
  causes.some((cause) => cause.isFromLostPhone);

/** Whether the emergency lets its recipients mark the subject's phone as lost, and clear the mark. */
export const canMarkPhoneFrom = ({ subjectType, drill, closedAt }: EmergencyFields): boolean =>
  subjectType === 'user' && !drill && !closedAt;
