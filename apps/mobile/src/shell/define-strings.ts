import { createInstance } from 'i18next';

const i18n = createInstance();
// React never reads a string as markup, so escaping here would only garble names.
void i18n.init({
  lng: 'en',
  resources: {},
  initAsync: false,
  keySeparator: false,
  interpolation: { escapeValue: false },
});

type WithoutPlural<Key> = Key extends `${infer Stem}_${'zero' | 'one' | 'other'}` ? Stem : Key;

export type Translate<Key> = (key: WithoutPlural<Key>, values?: Record<string, string | number>) => string;

/** Gives a feature's English strings to i18next, and returns a lookup that takes only their keys. */
export function defineStrings<Key extends string>(
  namespace: string,
  strings: Record<Key, string>,
): Translate<Key> {
  i18n.addResourceBundle('en', namespace, strings);
  return (key: string, values = {}) => {
    const count = typeof values.count === 'number' ? values.count : undefined;
    return i18n.t(key, { ns: namespace, count, replace: values });
  };
}
