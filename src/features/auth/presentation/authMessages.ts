import type { ErrorMessages } from '@/api/errorMessages';

export const AUTH_MESSAGES: ErrorMessages = {
  wrong_credentials:
    'That email and password don’t match. If you have no password yet, tap “Email me a link”.',
  wrong_code: 'That code isn’t right. Check that it comes from the newest email.',
  code_locked: 'Too many wrong codes. Tap the link in the email, or send a new one.',
  link_expired: 'That code has expired or has been used already. Please send a new email.',
  wrong_password: 'That isn’t your current password.',
  fresh_sign_in_required: 'For your safety, we need to email you a new code first.',
  last_owner:
    'You are the only owner of a church. Make someone else an owner in Editors, then try again.',
};
