import { z } from 'zod';

/** The value of a select that picks a user, which is null until one is picked. */
export const chosenPersonSchema = z.guid('Choose a person');
