import { z } from 'zod';

/**
 * One operation of the API. Fields of `input` that the path names travel in the path. The rest go in
 * the query of a GET or the body of a POST, so anything about a patient but an id needs a POST.
 */
export interface Endpoint<Input extends z.ZodObject = z.ZodObject, Output extends z.ZodType = z.ZodType> {
  method: 'GET' | 'POST';
  path: `/api/${string}`;
  summary: string;
  input: Input;
  output: Output;
}

export type InputOf<E extends Endpoint> = z.input<E['input']>;
export type OutputOf<E extends Endpoint> = z.output<E['output']>;

export function endpoint<Input extends z.ZodObject, Output extends z.ZodType>(
  definition: Endpoint<Input, Output>,
): Endpoint<Input, Output> {
  return definition;
}

/** The input or output of an endpoint that has none. */
export const nothing = z.object({});

export function pathFields({ path }: Endpoint): string[] {
  return path.split('/').flatMap((segment) => (segment.startsWith(':') ? [segment.slice(1)] : []));
}

export interface HttpRequest {
  method: Endpoint['method'];
  url: string;
  /** The path before anything was filled in: all that may be told to a log or a trace. */
  route?: string;
  body?: string;
}

export function toHttpRequest<E extends Endpoint>(target: E, input: InputOf<E>): HttpRequest {
  const { method, path: route } = target;
  const encode = (field: string): string => encodeURIComponent(String(input[field]));
  const url = target.path.replace(/:(\w+)/g, (_, field: string) => encode(field));
  const inPath = pathFields(target);
  const rest = Object.entries(input).filter(
    ([field, value]) => !inPath.includes(field) && value !== undefined,
  );
  if (method === 'POST') return { method, route, url, body: JSON.stringify(Object.fromEntries(rest)) };
  const query = rest.map(([field]) => `${field}=${encode(field)}`).join('&');
  return { method, route, url: query ? `${url}?${query}` : url };
}
