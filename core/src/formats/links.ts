/** Builds and checks the URLs that leave the app. */
import { httpsUrlSchema } from '../schemas';

export function isHttpsUrl(url: string): boolean {
  // The prefix test rejects leading whitespace, which URL parsers strip.
  return /^https:\/\//i.test(url) && httpsUrlSchema.safeParse(url).success;
}

/** Keeps only digits and a leading plus, so content cannot inject a USSD code into the dialler. */
export function toDialUrl(phoneNumber: string): string {
  const prefix = /^\D*\+/.test(phoneNumber) ? '+' : '';
  return `tel:${prefix}${phoneNumber.replace(/\D/g, '')}`;
}
