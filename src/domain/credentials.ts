export const CONGREGATION_CODE_PATTERN = /^\s*[a-z\d]{6}\s*$/i;
export const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/;
export const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;

/** 16 characters. The server ignores case, hyphens and spaces. */
export const SIGN_IN_CODE_PATTERN = /^\s*([a-z\d][ -]*){15}[a-z\d]\s*$/i;
