import { memo } from 'react';
import { View } from 'react-native';

import type { SearchResult, Snippet, SnippetField } from '../../services/api/types';
import { Divider, PressableCard } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { textColors } from '../ui/theme';
import { HighlightedText } from './HighlightedText';
import { describeItem, ItemPreview } from './ItemPreview';
import { TEXT_SECTIONS } from './textSections';
import { useOpenItem } from './useOpenItem';

const SNIPPET_ORIGINS: Record<Exclude<SnippetField, 'title'>, { label: string; icon: IconName }> = {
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
      <ItemPreview
        item={item}
        title={snippet?.field === 'title' ? <HighlightedText {...snippet} /> : undefined}
      />
      {snippet && <SnippetView snippet={snippet} />}
    </PressableCard>
  );
});

function SnippetView({ snippet }: { snippet: Snippet }) {
  // A match in the title is highlighted in the title itself.
  if (snippet.field === 'title') return null;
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
          <HighlightedText {...snippet} />
        </Text>
      </View>
    </>
  );
}
