import { View } from 'react-native';

import { formatUrl, getHostname, getSource } from '../../../utils/links';
import { SOURCE_STYLES } from '../../items/sources';
import { GeneratedCover } from '../../ui/GeneratedCover';
import { Text } from '../../ui/Text';

interface LinkPreviewProps {
  url: string;
  title?: string | null;
  caption?: string | null;
}

export function LinkPreview({ url, title, caption }: LinkPreviewProps) {
  const { hue, icon } = SOURCE_STYLES[getSource(url)];

  return (
    <View className="gap-3 rounded-card border border-white/10 bg-background/70 p-3">
      <View className="flex-row items-center gap-3">
        <View className="h-14 w-14 overflow-hidden rounded-control">
          <GeneratedCover hue={hue} icon={icon} iconSize={26} />
        </View>
        <View className="flex-1 gap-0.5">
          <Text variant="subheading" numberOfLines={2}>
            {title ?? getHostname(url)}
          </Text>
          <Text variant="caption" tone="tertiary" numberOfLines={1}>
            {formatUrl(url)}
          </Text>
        </View>
      </View>
      {caption && caption !== title ? (
        <Text tone="secondary" numberOfLines={3}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}
