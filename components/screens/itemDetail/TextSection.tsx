import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Pressable, View } from 'react-native';

import type { Item } from '../../../services/api/types';
import { TextCaveat } from '../../items/TextCaveat';
import { TEXT_SECTIONS, type TextSectionField } from '../../items/textSections';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { copyText } from '../../ui/copyText';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { IconCircle } from '../../ui/IconCircle';
import { parseTextBlocks } from '../../ui/parseTextBlocks';
import { Text } from '../../ui/Text';
import { TextBlockView } from '../../ui/TextBlockView';

/** Holds a typical recipe. A longer text shows an excerpt and continues in the reader. */
const MAX_INLINE_LENGTH = 3000;
const MAX_EXCERPT_LENGTH = 1500;

/** Returns the start of `text`, up to a line break if there is one in the second half. */
function extractExcerpt(text: string): string {
  const start = text.slice(0, MAX_EXCERPT_LENGTH);
  const lineEndIndex = start.lastIndexOf('\n');
  return lineEndIndex > MAX_EXCERPT_LENGTH / 2
    ? start.slice(0, lineEndIndex)
    : `${start.replace(/\s\S{0,40}$/, '')}…`;
}

interface TextSectionProps {
  item: Item;
  field: TextSectionField;
  text: string;
}

export function TextSection({ item, field, text }: TextSectionProps) {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(true);
  const { title, icon, hue } = TEXT_SECTIONS[field];
  const isExcerpt = text.length > MAX_INLINE_LENGTH;
  const blocks = useMemo(
    () => parseTextBlocks(isExcerpt ? extractExcerpt(text) : text),
    [isExcerpt, text],
  );

  return (
    <Card>
      <View className="flex-row items-center pr-1">
        <Pressable
          role="button"
          aria-label={title}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          className="min-h-14 flex-1 flex-row items-center gap-2.5 pl-3.5 active:opacity-70"
        >
          <IconCircle icon={icon} color={hue.light} size={32} />
          <Text variant="subheading" className="shrink">
            {title}
          </Text>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />
        </Pressable>
        <IconButton
          icon="copy-outline"
          label={`Copy ${title.toLowerCase()}`}
          size={18}
          onPress={() => void copyText(text, title)}
        />
      </View>
      {isExpanded && (
        <View className="gap-3 px-4 pb-4">
          <TextCaveat item={item} field={field} />
          {blocks.map((block, index) => (
            <TextBlockView key={index} block={block} />
          ))}
          {isExcerpt && (
            <Button
              isCompact
              label="Continue reading"
              icon="book-outline"
              variant="secondary"
              onPress={() => navigation.navigate('Reader', { itemId: item.id, field })}
            />
          )}
        </View>
      )}
    </Card>
  );
}
