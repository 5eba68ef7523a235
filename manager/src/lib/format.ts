import { format } from 'date-fns/format';

const countFormat = new Intl.NumberFormat('en');

export function formatCount(count: number): string {
  return countFormat.format(count);
}

/** Returns `1 form` or `5,000 forms`. */
export function formatQuantity(count: number, singularNoun: string): string {
  return `${formatCount(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Returns the reader's date with its year, such as `13 APR 2027`. */
export function formatDate(instant: string | number): string {
  return format(instant, 'dd MMM yyyy').toUpperCase();
}

/** Returns `13 APR 2027 14:32` in the reader's time zone. */
export function formatDateTime(instant: string | number): string {
  return `${formatDate(instant)} ${format(instant, 'HH:mm')}`;
}

/** `authorName` is null once the author has deleted their account. */
export function formatAuthor({ authorName }: { authorName: string | null }): string {
  return authorName ?? 'Former member';
}
