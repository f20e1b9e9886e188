import { useIsOnline } from '../../../hooks/useConnectivity';
import type { useItem } from '../../../hooks/useItems';
import type { Item } from '../../../services/api/types';
import { getErrorMessage } from '../../../utils/errorMessages';
import { TEXT_SECTION_FIELDS } from '../../items/textSections';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { TextCardSkeleton } from '../../ui/Skeleton';
import { TextSection } from './TextSection';

interface ItemTextSectionsProps {
  item: Item;
  resource: ReturnType<typeof useItem>;
}

export function ItemTextSections({ item, resource }: ItemTextSectionsProps) {
  const isOnline = useIsOnline();

  if (!resource.isPartial) {
    return TEXT_SECTION_FIELDS.map((field) => {
      const text = item[field];
      return text ? <TextSection key={field} item={item} field={field} text={text} /> : null;
    });
  }

  if (!isOnline) {
    return (
      <Notice
        tone="info"
        icon="cloud-offline"
        title="You’re offline"
        message="The full text will load when you’re back online."
      />
    );
  }

  if (resource.error) {
    return (
      <Notice
        tone="warning"
        title="Couldn’t load the full text"
        message={getErrorMessage(resource.error)}
      >
        <Button isCompact label="Retry" variant="secondary" onPress={resource.refresh} />
      </Notice>
    );
  }

  return <TextCardSkeleton />;
}
