import { z } from 'zod';
import { createTextSchema, nameSchema, phoneNumberSchema, timestampSchema } from '../fields';

export const BLOOD_GROUPS = ['A+', 'A-', 'B+', 'B-', 'AB+', 'AB-', 'O+', 'O-'];
export const MAX_CALL_SIGN_LENGTH = 40;
export const MAX_MEDICAL_NOTES_LENGTH = 2000;
export const MAX_RELATION_LENGTH = 60;
export const MAX_OTHER_NUMBER_COUNT = 5;
export const MAX_CONTACT_COUNT = 5;

const contactInputSchema = z.object({
  name: nameSchema,
  relation: createTextSchema(0, MAX_RELATION_LENGTH),
  phone: phoneNumberSchema,
});

/** An empty string or list stands for a field that is not filled in. */
export const profileContentSchema = z.object({
  callSign: createTextSchema(0, MAX_CALL_SIGN_LENGTH),
  bloodGroup: createTextSchema(0, 20),
  medicalNotes: createTextSchema(0, MAX_MEDICAL_NOTES_LENGTH),
  otherNumbers: z.array(phoneNumberSchema).max(MAX_OTHER_NUMBER_COUNT),
  contacts: z.array(contactInputSchema).max(MAX_CONTACT_COUNT).describe('Next of kin'),
});
export type ProfileContent = z.infer<typeof profileContentSchema>;

export const EMPTY_PROFILE: ProfileContent = {
  callSign: '',
  bloodGroup: '',
  medicalNotes: '',
  otherNumbers: [],
  contacts: [],
};

export const EMPTY_CONTACT = { name: '', relation: '', phone: '' };

export const ownProfileSchema = profileContentSchema.extend({
  updatedAt: timestampSchema.nullable().describe('Null if it is not filled in'),
});
export type OwnProfile = z.infer<typeof ownProfileSchema>;

/** A profile as those who handle an emergency read it. */
export const subjectProfileSchema = ownProfileSchema.extend({
  contacts: z.array(contactInputSchema.extend({ phone: z.string().nullable() })),
});
export type SubjectProfile = z.infer<typeof subjectProfileSchema>;

export function isBlankContact(contact: ProfileContent['contacts'][number]): boolean {
  return Object.values(contact).every((text) => text.trim() === '');
}

/** For a form's values, whose lists may have rows that were added and left empty. */
export function dropBlankRows(values: ProfileContent): ProfileContent {
  return {
    ...values,
    otherNumbers: values.otherNumbers.filter((number) => number.trim() !== ''),
    contacts: values.contacts.filter((contact) => !isBlankContact(contact)),
  };
}
