import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ListEntry, TextBlock } from './parseTextBlocks';
import { Text } from './Text';
import type { TextTone } from './theme';

/** The first letter is in the Unicode blocks from Hebrew to Arabic Extended-A. */
const RIGHT_TO_LEFT_PATTERN = /^\P{Letter}*[\u0590-\u08ff]/u;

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
  const firstText = block.type === 'list' ? (block.entries[0]?.text ?? '') : block.text;
  const isRightToLeft = RIGHT_TO_LEFT_PATTERN.test(firstText);
  const alignmentClass = isRightToLeft ? 'text-right' : 'text-left';

  if (block.type === 'list') {
    return (
      <View role="list" className={block.entries[0]?.number ? 'gap-3 py-1' : 'gap-1.5'}>
        {block.entries.map((entry, index) => (
          <View
            key={index}
            role="listitem"
            className={clsx('items-start gap-3', isRightToLeft ? 'flex-row-reverse' : 'flex-row')}
          >
            <ListMarker number={entry.number} />
            <Text
              selectable
              variant="reading"
              tone={tone}
              className={clsx('flex-1', alignmentClass)}
            >
              {renderText(entry.text)}
            </Text>
          </View>
        ))}
      </View>
    );
  }

  if (block.type === 'heading') {
    return (
      <Text selectable role="heading" variant="subheading" className={clsx('pt-1', alignmentClass)}>
        {renderText(block.text)}
      </Text>
    );
  }

  return (
    <Text selectable variant="reading" tone={tone} className={alignmentClass}>
      {renderText(block.text)}
    </Text>
  );
}

function ListMarker({ number }: Pick<ListEntry, 'number'>) {
  if (number === null) {
    return <View className="mx-[9px] mt-2.5 h-1.5 w-1.5 rounded-full bg-primary" />;
  }

  return (
    <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-primary/20 px-1">
      <Text variant="badge" tone="accent">
        {number}
      </Text>
    </View>
  );
}
