import { MAX_NAME_LENGTH } from '../constants/limits';
import { AppError } from './AppError';

/** Returns text trimmed. Throws when it is blank or longer than MAX_NAME_LENGTH. */
export function parseName(text) {
  const name = text.trim();
  if (name === '') throw new AppError('nameRequired', 'name is blank');
  if (name.length > MAX_NAME_LENGTH) {
    throw new AppError('nameTooLong', `name length ${name.length} > ${MAX_NAME_LENGTH}`, {
      maxLength: MAX_NAME_LENGTH,
    });
  }
  return name;
}
