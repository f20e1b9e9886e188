import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ListEntry, TextBlock } from './parseTextBlocks';
import { Text } from './Text';
import type { TextTone } from './theme';

interface TextBlockViewProps {
  block: TextBlock;
  tone?: TextTone;
  /** Adds inline formatting to a run of text. */
  renderText?: (text: string) => ReactNode;
}

export function TextBlockView({
  block,
  tone = 'secondary',
  renderText = (text) => text,
}: TextBlockViewProps) {
  if (block.type === 'list') {
    return (
      <View role="list" className={block.entries[0]?.number ? 'gap-3 py-1' : 'gap-1.5'}>
        {block.entries.map((entry, index) => (
          <View key={index} role="listitem" className="flex-row items-start gap-3">
            <ListMarker number={entry.number} />
            <Text selectable variant="reading" tone={tone} className="flex-1">
              {renderText(entry.text)}
            </Text>
          </View>
        ))}
      </View>
    );
  }

  if (block.type === 'heading') {
    return (
      <Text selectable role="heading" variant="subheading" className="pt-1">
        {renderText(block.text)}
      </Text>
    );
  }

  return (
    <Text selectable variant="reading" tone={tone}>
      {renderText(block.text)}
    </Text>
  );
}

function ListMarker({ number }: Pick<ListEntry, 'number'>) {
  if (number === null) {
    return <View className="ml-2.5 mr-2 mt-2.5 h-1.5 w-1.5 rounded-full bg-primary" />;
  }

  return (
    <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-primary/20 px-1">
      <Text variant="badge" tone="accent">
        {number}
      </Text>
    </View>
  );
}
