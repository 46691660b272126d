import { type DrugTerm, tallMan } from '@bedside/clinical/drugs';
import { removeDrugTerm } from '@bedside/contract/formulary';
import Plus from 'lucide-react-native/icons/plus';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useRuntime } from '../../shell/runtime-context';
import { Button, IconButton } from '../../ui/button';
import { Card, LinkCard, Section } from '../../ui/card';
import { Row, Stack } from '../../ui/layout';
import { Body, Footer } from '../../ui/screen';
import { Question } from '../../ui/sheet';
import { EmptyState, Loaded } from '../../ui/states';
import { Text } from '../../ui/text';
import { NameSheet } from './name-sheet';
import { t } from './strings';
import { useFormulary } from './use-formulary';
import { useUnreadNames } from './use-reviews';

function writeMeaning(term: DrugTerm): string {
  const names = tallMan((term.kind === 'ingredient' ? term.classes : term.means).join(', '));
  if (term.kind === 'ingredient') return names ? t('ingredientOf', { names }) : t('ingredient');
  return names ? t('means', { names }) : t('meaning.none');
}

function OwnName({ term }: { term: DrugTerm }): ReactNode {
  const { session } = useRuntime();
  const [isAsking, setAsking] = useState(false);
  const { name } = term;
  return (
    <Card>
      <Row>
        <Stack gap="none" grow>
          <Text variant="strong">{name}</Text>
          <Text variant="caption" color="muted">
            {writeMeaning(term)}
          </Text>
        </Stack>
        <IconButton kind="quiet" icon={X} label={t('forget', { name })} onPress={() => setAsking(true)} />
      </Row>
      {isAsking && (
        <Question
          title={t('forgetTitle', { name })}
          message={t('forgetMessage')}
          confirmLabel={t('forgetConfirm')}
          onConfirm={() => session.call(removeDrugTerm, { name }).then(() => setAsking(false))}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}

export function NameList(): ReactNode {
  const { terms } = useFormulary();
  const query = useUnreadNames();
  const [explained, setExplained] = useState<string | null>(null);
  return (
    <>
      <Loaded query={query}>
        {(unread) => (
          <Body onRefresh={query.refresh}>
            {unread.length + terms.length === 0 && (
              <EmptyState icon={SpellCheck} title={t('noNames')} message={t('noNamesHelp')} />
            )}
            {unread.length > 0 && (
              <Section title={t('unread')}>
                {unread.map(({ kind, spelling, text }) => (
                  <LinkCard
                    key={spelling}
                    title={spelling}
                    detail={t(`in.${kind}`, { text })}
                    onPress={() => setExplained(spelling)}
                  />
                ))}
              </Section>
            )}
            {terms.length > 0 && (
              <Section title={t('ownNames')}>
                {terms.map((term) => (
                  <OwnName key={term.name} term={term} />
                ))}
              </Section>
            )}
          </Body>
        )}
      </Loaded>
      <Footer>
        <Button icon={Plus} label={t('addName')} onPress={() => setExplained('')} />
      </Footer>
      {explained !== null && <NameSheet spelling={explained} onClose={() => setExplained(null)} />}
    </>
  );
}
