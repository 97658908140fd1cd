import { z } from 'zod';
import { AppError } from '../AppError';

export const emailSchema = z.email().max(254);

/** Returns text trimmed. Throws invalidEmail unless it is one address. */
export function parseEmail(text) {
  const result = emailSchema.safeParse(text.trim());
  if (!result.success) throw new AppError('invalidEmail', 'text is not an email address');
  return result.data;
}
