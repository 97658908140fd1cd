import { createPatternParser } from '../parseFields';

/** The fields of the account and email forms. Each parser throws an AppError for its field. */

export const parsePassword = createPatternParser(/./, 'passwordMissing');
export const parseNewPassword = createPatternParser(/.{8}/, 'weakPassword');

const parseSixDigits = createPatternParser(/^\d{6}$/, 'signInCodeMalformed');
export const parseSignInCode = (text) => parseSixDigits(text.replace(/\s/g, ''));

const parseHostName = createPatternParser(/^([a-z\d-]+\.)+[a-z][a-z\d-]+$/, 'smtpHostInvalid');
export const parseSmtpHost = (text) => parseHostName(text.trim().toLowerCase());

const parseUsername = createPatternParser(/\S/, 'smtpUsernameRequired');
export const parseSmtpUsername = (text) => parseUsername(text.trim());

export const parseEmailSubject = createPatternParser(/\S/, 'emailSubjectRequired');
export const parseEmailBody = createPatternParser(/\S/, 'emailBodyRequired');
