import type { Role } from '@bedside/clinical/staff';
import type { Endpoint, InputOf } from '@bedside/contract/endpoint';
import type { WardObjects } from './ward-objects.ts';

/** The expected access rule of one route. It is written by hand, and never derived from the route's policy. */
export interface RouteCase {
  /** "GET /api/alerts/:alertId". */
  route: string;
  endpoint: Endpoint;
  roles: readonly Role[];
  /** The owner of the objects that the input names. `caller` is for an input that names none. */
  scope: 'caller' | 'unit' | 'facility';
  createInput: (objects: WardObjects) => Record<string, unknown>;
}

export const NURSES = ['nurse', 'charge'] as const;
export const CHARGE = ['charge'] as const;
export const ADMIN = ['admin'] as const;
export const CHARGE_AND_ADMIN = ['charge', 'admin'] as const;
export const STAFF = ['nurse', 'charge', 'admin'] as const;

export function defineCase<E extends Endpoint>(
  endpoint: E,
  roles: RouteCase['roles'],
  scope: RouteCase['scope'] = 'caller',
  createInput?: (objects: WardObjects) => InputOf<E>,
): RouteCase {
  const route = `${endpoint.method} ${endpoint.path}`;
  return { route, endpoint, roles, scope, createInput: createInput ?? (() => ({})) };
}
