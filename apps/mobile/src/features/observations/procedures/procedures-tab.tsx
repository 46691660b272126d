import { deviceNames, linesInPlace } from '@bedside/clinical/observations';
import type { Chart } from '@bedside/contract/patients';
import type { ReactNode } from 'react';
import { useOpen } from '../../../shell/routes';
import { useNow } from '../../../shell/runtime-context';
import { Button } from '../../../ui/button';
import { Card, Section } from '../../../ui/card';
import { Row } from '../../../ui/layout';
import { Body, Footer } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { RecordList } from '../../records/record-list';
import { documentCare } from '../destinations';
import { t } from '../strings';
import { LineCard } from './line-card';

export function ProceduresTab({ chart }: { chart: Chart }): ReactNode {
  const open = useOpen();
  const lines = linesInPlace(chart.records, useNow());
  return (
    <>
      <Body>
        <Section title={t('inPlace')}>
          {lines.length === 0 && (
            <Card>
              <Text color="muted">{t('nothingInPlace')}</Text>
            </Card>
          )}
          {lines.map((line) => (
            <LineCard key={line.placementId} line={line}>
              <Button
                kind="secondary"
                label={t('remove')}
                spokenLabel={t('removeLine', { device: deviceNames[line.device], site: line.site })}
                onPress={() => open(documentCare(chart, 'removed', { placementId: line.placementId }))}
              />
            </LineCard>
          ))}
        </Section>
        <Section title={t('history')}>
          <RecordList chart={chart} kinds={['procedure']} />
        </Section>
      </Body>
      <Footer>
        <Row>
          <Button
            grow
            kind="secondary"
            label={t('placeLine')}
            onPress={() => open(documentCare(chart, 'placed'))}
          />
          <Button grow label={t('addProcedure')} onPress={() => open(documentCare(chart, 'performed'))} />
        </Row>
      </Footer>
    </>
  );
}
