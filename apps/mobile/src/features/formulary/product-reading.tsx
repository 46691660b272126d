import { type Drug, gapIn } from '@bedside/clinical/drugs';
import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { NameSheet } from './name-sheet';
import { t } from './strings';
import { writeContents, writePackaging } from './wording';

/** What the med pass takes a product for, and what it could not read. */
export function ProductReading({ drug, unread = [] }: { drug: Drug; unread?: string[] }): ReactNode {
  const [explained, setExplained] = useState<string | null>(null);
  const packaging = writePackaging(drug);
  const gap = gapIn(drug);
  const [words] = unread;
  return (
    <>
      {drug.ingredients.length > 0 && (
        <Card>
          <Stack gap="none">
            <Text variant="label" color="muted">
              {t('readAs')}
            </Text>
            {writeContents(drug).map((line) => (
              <Text key={line} variant="strong">
                {line}
              </Text>
            ))}
            {packaging ? (
              <Text variant="caption" color="muted">
                {packaging}
              </Text>
            ) : null}
          </Stack>
        </Card>
      )}
      {gap === 'ingredients' && (
        <Notice
          tone="caution"
          title={words ? t('unreadWords', { words: unread.join(', ') }) : t('noIngredient')}
          message={t('unreadHelp')}
        >
          {words ? (
            <Button
              kind="quiet"
              tone="caution"
              label={t('explain', { words })}
              onPress={() => setExplained(words)}
            />
          ) : null}
        </Notice>
      )}
      {gap !== null && gap !== 'ingredients' && (
        <Notice tone="caution" title={t(`gap.${gap}`)} message={t('gapHelp')} />
      )}
      {explained !== null && <NameSheet spelling={explained} onClose={() => setExplained(null)} />}
    </>
  );
}
