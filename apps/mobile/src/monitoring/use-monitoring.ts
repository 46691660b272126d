import { getMonitoring } from '@bedside/contract/monitoring';
import { useEffect } from 'react';
import { useRuntime } from '../shell/runtime-context';
import { useQuery } from '../sync/use-query';

export function useMonitoring(): void {
  const { monitor } = useRuntime();
  const dsn = useQuery('monitoring', getMonitoring, {}, { refreshInterval: 0 }).data?.sentryDsn;
  useEffect(() => {
    if (dsn) monitor.connect(dsn).catch(() => undefined);
  }, [monitor, dsn]);
}
