import { string } from 'yup';

export const MAX_ROUTE_NAME_LENGTH = 60;

/** Lengths count code points, so that an emoji is one character and is never split. */
export function truncateRouteName(name: string): string {
  return Array.from(name).slice(0, MAX_ROUTE_NAME_LENGTH).join('');
}

export const routeNameSchema = string()
  .transform((name: string) => name.replace(/[\s\u0000-\u001F\u200B]+/g, ' ').trim())
  .required('Give the walk a name.')
  .test(
    'max-length',
    `Keep the name to ${MAX_ROUTE_NAME_LENGTH} characters or fewer.`,
    (name) => truncateRouteName(name) === name,
  );
