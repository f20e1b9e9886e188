import { memo } from 'react';
import { View } from 'react-native';

import type { SearchResult } from '../../services/api/types';
import { Divider, PressableCard } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { textColors } from '../ui/theme';
import { HighlightedText } from './HighlightedText';
import { describeItem, ItemPreview } from './ItemPreview';
import { TEXT_SECTIONS } from './textSections';
import { useOpenItem } from './useOpenItem';

type Snippet = NonNullable<SearchResult['snippet']>;

const SNIPPET_ORIGINS: Record<Snippet['field'], { label: string; icon: IconName }> = {
  title: { label: 'Title', icon: 'text-outline' },
  summary: { label: 'Summary', icon: 'sparkles-outline' },
  transcript: { label: 'Said in video', icon: TEXT_SECTIONS.transcript.icon },
  screen_text: { label: 'On screen', icon: TEXT_SECTIONS.screen_text.icon },
  caption: { label: 'Caption', icon: TEXT_SECTIONS.caption.icon },
  page_text: { label: 'Page', icon: TEXT_SECTIONS.page_text.icon },
};

interface SearchResultCardProps {
  result: SearchResult;
}

export const SearchResultCard = memo(function SearchResultCard({ result }: SearchResultCardProps) {
  const openItem = useOpenItem();
  const { item, snippet } = result;

  return (
    <PressableCard
      aria-label={describeItem(item)}
      accessibilityHint={snippet?.text}
      onPress={() => openItem(item.id)}
    >
      <ItemPreview item={item} />
      {snippet && <SnippetView snippet={snippet} />}
    </PressableCard>
  );
});

function SnippetView({ snippet }: { snippet: Snippet }) {
  const origin = SNIPPET_ORIGINS[snippet.field];

  return (
    <>
      <Divider />
      <View className="gap-1 p-3">
        <View className="flex-row items-center gap-1.5">
          <Icon name={origin.icon} size={14} color={textColors.accent} />
          <Text variant="badge" tone="accent">
            {origin.label}
          </Text>
        </View>
        <Text tone="secondary">
          <HighlightedText text={snippet.text} highlights={snippet.highlights} />
        </Text>
      </View>
    </>
  );
}
