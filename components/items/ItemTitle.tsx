import type { ItemSummary } from '../../services/api/types';
import { Text } from '../ui/Text';
import { formatTitle } from './itemText';

/** A post's title is often a whole sentence, which at the larger size would fill the screen. */
const MAX_LARGE_TITLE_LENGTH = 60;
/** The title of an unprocessed link is its URL, of up to 4,096 characters. */
const MAX_URL_LINE_COUNT = 3;

interface ItemTitleProps {
  item: ItemSummary;
}

export function ItemTitle({ item }: ItemTitleProps) {
  const title = formatTitle(item);

  return (
    <Text
      selectable
      role="heading"
      variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
      numberOfLines={title === item.title ? undefined : MAX_URL_LINE_COUNT}
    >
      {title}
    </Text>
  );
}
