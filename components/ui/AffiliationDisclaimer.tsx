import { Text } from './Text';

export function AffiliationDisclaimer() {
  return (
    <Text variant="caption" tone="secondary" className="text-center">
      Tuckaway is not affiliated with Instagram, TikTok or X.
    </Text>
  );
}
