import { Notice } from './Notice';

interface OfflineNoticeProps {
  title?: string;
  message: string;
}

export function OfflineNotice({ title = 'You’re offline', message }: OfflineNoticeProps) {
  return <Notice tone="info" icon="cloud-offline" title={title} message={message} />;
}
