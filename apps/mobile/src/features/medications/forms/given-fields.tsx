import { siteSchema } from '@bedside/clinical/medications';
import { type Route, routeSchema } from '@bedside/clinical/orders';
import { instantSchema } from '@bedside/clinical/time';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Bound } from '../../../ui/form';
import { TextField } from '../../../ui/text-field';
import { TimeField } from '../../../ui/time-field';
import { optional, RouteField, SiteField, typedAmountSchema } from '../dose-fields';
import { t } from '../strings';

export const givenSchema = z.object({
  doseGiven: typedAmountSchema,
  route: z.enum(routeSchema.options, t('required')),
  site: optional(siteSchema),
  occurredAt: instantSchema.nullable(),
});

/** How much was given, how and when, inside a `FormProvider` whose schema holds `givenSchema`. */
export function GivenFields({ unit, routes }: { unit: string | undefined; routes: Route[] }): ReactNode {
  const { control, setValue } = useFormContext<z.input<typeof givenSchema>>();
  const route = useWatch({ control, name: 'route' });
  return (
    <>
      <Bound control={control} name="doseGiven">
        {(field) => <TextField {...field} kind="decimal" label={t('amountGiven')} unit={unit} />}
      </Bound>
      <Bound control={control} name="route">
        {(field) => (
          <RouteField
            {...field}
            ordered={routes}
            onChange={(chosen) => {
              if (chosen !== route) setValue('site', '');
              field.onChange(chosen);
            }}
          />
        )}
      </Bound>
      <Bound control={control} name="site">
        {(field) => <SiteField {...field} route={route} />}
      </Bound>
      <Bound control={control} name="occurredAt">
        {(field) => <TimeField {...field} label={t('givenAt')} />}
      </Bound>
    </>
  );
}
