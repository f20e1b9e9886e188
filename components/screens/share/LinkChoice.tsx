import { View } from 'react-native';

import { formatUrl, getHostname, getSource } from '../../../utils/links';
import { SOURCE_STYLES } from '../../items/sources';
import { OptionRow } from '../../ui/OptionRow';
import { Text } from '../../ui/Text';

const LABEL = 'Which link do you want to save?';

interface LinkChoiceProps {
  urls: string[];
  value: string;
  onChange: (url: string) => void;
}

export function LinkChoice({ urls, value, onChange }: LinkChoiceProps) {
  return (
    <View>
      <Text variant="label" tone="secondary">
        {LABEL}
      </Text>
      <View role="radiogroup" aria-label={LABEL}>
        {urls.map((url) => (
          <OptionRow
            key={url}
            role="radio"
            icon={SOURCE_STYLES[getSource(url)].icon}
            label={getHostname(url)}
            description={formatUrl(url)}
            accessibilityLabel={formatUrl(url)}
            isSelected={url === value}
            onPress={() => onChange(url)}
          />
        ))}
      </View>
    </View>
  );
}
