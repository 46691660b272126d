import { readTypedDecimal } from '@bedside/clinical/amounts';
import { type Route, routeSchema } from '@bedside/clinical/orders';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { ChoiceField } from '../../ui/chips';
import type { InputProps } from '../../ui/field';
import { ReasonField } from '../../ui/reason-field';
import { routeLabel } from '../orders/wording';
import { chips, t } from './strings';

/** What a nurse typed, as an exact amount above zero. */
export const typedAmountSchema = z.string().transform((typed, context) => {
  const read = readTypedDecimal(typed);
  if ('value' in read && Number(read.value) > 0) return read.value;
  context.addIssue(t(`amount.${'problem' in read ? read.problem : 'zero'}`));
  return z.NEVER;
});

/** A text field that may be left empty. */
export function optional(schema: z.ZodString): z.ZodType<string | null, string> {
  return z
    .string()
    .transform((typed) => typed.trim() || null)
    .pipe(schema.nullable());
}

interface RouteFieldProps extends Omit<InputProps<Route | undefined, Route>, 'label'> {
  ordered: Route[];
  offersOthers?: boolean;
}

export function RouteField({
  ordered,
  offersOthers = true,
  value,
  onChange,
  error,
}: RouteFieldProps): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const routes = new Set([
    ...ordered,
    ...(showsAll && offersOthers ? routeSchema.options : []),
    ...(value ? [value] : []),
  ]);
  const options = [
    ...[...routes].map((route) => ({ value: route, label: routeLabel(route) })),
    ...(offersOthers && !showsAll ? [{ value: 'other' as const, label: t('otherRoute') }] : []),
  ];
  return (
    <ChoiceField<Route | 'other'>
      label={t('route')}
      error={error}
      options={options}
      value={value}
      onChange={(chosen) => (chosen === 'other' ? setShowsAll(true) : onChange(chosen))}
    />
  );
}

const sited = ['subcutaneous', 'intramuscular', 'intradermal', 'intravenous', 'transdermal'] as const;

interface SiteFieldProps extends Omit<InputProps<string>, 'label'> {
  route: Route | undefined;
  /** The site of the dose before, so that sites are rotated. */
  last?: string | null;
}

/** Draws nothing for a route that has no site. */
export function SiteField({ route, last, value, onChange, error }: SiteFieldProps): ReactNode {
  const kind = sited.find((each) => each === route);
  return (
    kind && (
      <ReasonField
        key={kind}
        label={t('site')}
        otherLabel={t('otherSite')}
        hint={last ? t('lastSite', { site: last }) : undefined}
        reasons={chips(`sites.${kind}`)}
        value={value}
        onChange={onChange}
        error={error}
      />
    )
  );
}
