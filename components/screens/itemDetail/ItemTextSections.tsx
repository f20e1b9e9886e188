import { useIsOnline } from '../../../hooks/useConnectivity';
import type { ItemResource } from '../../../hooks/useItems';
import type { Item } from '../../../services/api/types';
import { TEXT_SECTION_FIELDS } from '../../items/textSections';
import { LoadErrorNotice } from '../../ui/LoadErrorNotice';
import { OfflineNotice } from '../../ui/OfflineNotice';
import { TextCardSkeleton } from '../../ui/Skeleton';
import { TextSection } from './TextSection';

interface ItemTextSectionsProps {
  item: Item;
  resource: ItemResource;
}

export function ItemTextSections({ item, resource }: ItemTextSectionsProps) {
  const isOnline = useIsOnline();

  if (!resource.isPartial) {
    return TEXT_SECTION_FIELDS.map((field) => {
      const text = item[field];
      return text ? <TextSection key={field} item={item} field={field} text={text} /> : null;
    });
  }

  if (!isOnline)
    return <OfflineNotice message="The full text will load when you’re back online." />;
  if (resource.error) {
    return <LoadErrorNotice resource={resource} title="Couldn’t load the full text" />;
  }
  return <TextCardSkeleton />;
}
