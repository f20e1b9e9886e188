import { View } from 'react-native';

import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import type { TextBlock } from '../../ui/parseTextBlocks';
import { Text } from '../../ui/Text';
import { TextBlockView } from '../../ui/TextBlockView';
import { openAddLinkSheet } from '../share/addLinkStore';

const INSTRUCTIONS: TextBlock = {
  type: 'list',
  entries: [
    { number: '1', text: 'Tap Share on any post or page' },
    { number: '2', text: 'Pick Tuckaway (it may be under More)' },
    { number: '3', text: 'Tap Save, and it’s yours to keep' },
  ],
};

export function EmptyLibrary() {
  return (
    <View>
      <EmptyState
        icon="albums-outline"
        title="Share a post or link here from any app"
        message="Tuckaway watches the video or reads the page, so you can find it again by any word."
      >
        <Button label="Add a link" icon="link" onPress={openAddLinkSheet} />
      </EmptyState>
      <Card className="gap-3 p-4">
        <Text role="heading" variant="subheading">
          Saving from another app
        </Text>
        <TextBlockView block={INSTRUCTIONS} />
      </Card>
    </View>
  );
}
