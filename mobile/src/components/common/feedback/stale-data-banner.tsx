import type { ReactElement } from 'react';

import { Banner } from './banner';
import type { QueryResult } from '../../../hooks/common/use-live-query';
import { TextButton } from '../ui/text-button';

/** Says that the data on screen comes from the device, not the server. */
export function StaleDataBanner({ result }: { result: QueryResult<unknown> }): ReactElement | null {
  if (result.failure === null || result.data === undefined) return null;
  if (result.failure === 'offline')
    return <Banner tone="neutral" icon="cloud-offline" title="Offline. Showing what's on this phone." />;
  return (
    <Banner
      tone="neutral"
      icon="cloud-offline"
      title="No answer. Showing what's on this phone."
      trailing={<TextButton label="Retry" onPress={result.reload} />}
    />
  );
}
