import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner, type BannerProps } from './banner';
import { useAnnouncement } from '../../../hooks/common/use-announcement';
import { API_ERROR_NOTICES } from '../../../lib/format/describe-api-error';
import type { ApiErrorReason } from '../../../services/firebase/api-error';

type ErrorBannerProps = Pick<BannerProps, 'title' | 'message'> & Partial<Pick<BannerProps, 'tone' | 'icon'>>;

/** A banner that the screen reader announces. */
export function ErrorBanner({
  title,
  message,
  tone = 'danger',
  icon = 'alert-circle',
}: ErrorBannerProps): ReactElement {
  useAnnouncement(message ? `${title}. ${message}` : title);

  return (
    <View accessible role="alert">
      <Banner tone={tone} icon={icon} title={title} message={message} />
    </View>
  );
}

export function ApiErrorBanner({ reason }: { reason: ApiErrorReason | null }): ReactElement | null {
  if (reason === null) return null;

  const notice = API_ERROR_NOTICES[reason];
  if (reason === 'offline' || reason === 'timeout')
    return <ErrorBanner {...notice} tone="warning" icon="cloud-offline" />;
  if (reason === 'versionConflict') return <ErrorBanner {...notice} tone="warning" icon="sync-circle" />;
  return <ErrorBanner {...notice} />;
}
