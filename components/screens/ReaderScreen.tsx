import type { ListRenderItem } from '@shopify/flash-list';
import { useMemo } from 'react';
import { View } from 'react-native';

import { useItem } from '../../hooks/useItems';
import { DeletedItemState } from '../items/DeletedItemState';
import { ItemMetadata } from '../items/ItemMetadata';
import { ItemTitle } from '../items/ItemTitle';
import { TextCaveat } from '../items/TextCaveat';
import { TEXT_SECTIONS } from '../items/textSections';
import type { StackScreenProps } from '../navigation/routes';
import { copyText } from '../ui/copyText';
import { Header } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { List } from '../ui/List';
import { parseTextBlocks, type TextBlock } from '../ui/parseTextBlocks';
import { ResourceFallback } from '../ui/ResourceFallback';
import { Screen } from '../ui/Screen';
import { TextBlockView } from '../ui/TextBlockView';

const READING_SPEED_CHARACTERS_PER_MINUTE = 1300;

const renderBlock: ListRenderItem<TextBlock> = ({ item: block }) => (
  <View className="px-1">
    <TextBlockView block={block} />
  </View>
);

/** Shows one long text of an item in a virtualized list. */
export function ReaderScreen({ navigation, route }: StackScreenProps<'Reader'>) {
  const { itemId, field } = route.params;
  const resource = useItem(itemId);
  const item = resource.status === 'ready' ? resource.data : undefined;
  const text = item?.[field] ?? '';
  const blocks = useMemo(() => parseTextBlocks(text), [text]);
  const { title } = TEXT_SECTIONS[field];
  const minuteCount = Math.ceil(text.length / READING_SPEED_CHARACTERS_PER_MINUTE);

  return (
    <Screen>
      <Header
        title={title}
        onBack={navigation.goBack}
        actions={
          item && (
            <IconButton
              icon="copy-outline"
              label={`Copy ${title.toLowerCase()}`}
              onPress={() => void copyText(text, title)}
            />
          )
        }
      />
      <List
        // The text has no controls, so a hardware keyboard needs the list itself to take focus.
        tabIndex={0}
        data={blocks}
        renderItem={renderBlock}
        getItemType={(block) => block.type}
        header={
          item && (
            <>
              <View className="gap-1.5 px-1 pb-2">
                <ItemTitle item={item} />
                <ItemMetadata item={item} detail={`${minuteCount} min read`} />
              </View>
              <TextCaveat item={item} field={field} />
            </>
          )
        }
        ListEmptyComponent={
          <ResourceFallback
            resource={resource}
            name="this save"
            notFoundState={<DeletedItemState onBack={navigation.goBack} />}
          />
        }
      />
    </Screen>
  );
}
