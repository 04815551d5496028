import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SWRResponse } from 'swr';
import { Button, Placeholder, Spinner } from '@/components/controls';
import { useErrorText } from '@/hooks/useErrorText';

export function Failure({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Placeholder icon="cloud-offline-outline" title={useErrorText(error) ?? ''}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </Placeholder>
  );
}

interface Props<Data> {
  request: SWRResponse<Data>;
  children: (data: Data) => ReactNode;
}

/** The loading and error states of anything read from the server. */
export function Fetched<Data>({ request, children }: Props<Data>): ReactNode {
  if (request.error) return <Failure error={request.error} onRetry={() => void request.mutate()} />;
  return request.data === undefined ? <Spinner /> : children(request.data);
}
