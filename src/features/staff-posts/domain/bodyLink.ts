import { z } from 'zod';

const WEB_SCHEME = /^https?:\/\//i;
const WEB_ADDRESS = /^(https?:\/\/)?[^\s/:@.]+(\.[^\s/:@.]+)+(:\d+)?([/?#]\S*)?$/i;

export const bodyLinkSchema = z.object({
  label: z.string().trim(),
  url: z
    .string()
    .trim()
    .regex(WEB_ADDRESS, 'Enter a web address, like www.example.org.')
    .transform((url) => (WEB_SCHEME.test(url) ? url : `https://${url}`)),
});

export type BodyLink = z.output<typeof bodyLinkSchema>;
