import { View } from 'react-native';

import { parseTextBlocks } from '../ui/parseTextBlocks';
import { Text } from '../ui/Text';
import { TextBlockView } from '../ui/TextBlockView';

/** The capture group makes `split` return citation numbers at the odd indexes. */
const CITATION_PATTERN = / ?\[(\d{1,2})\]/;
const NO_BREAK_SPACE = '\u00a0';

export function stripCitations(answer: string): string {
  return answer
    .split(CITATION_PATTERN)
    .filter((_, index) => index % 2 === 0)
    .join('');
}

interface AnswerTextProps {
  answer: string;
}

export function AnswerText({ answer }: AnswerTextProps) {
  return (
    <View className="gap-3">
      {parseTextBlocks(answer).map((block, index) => (
        <TextBlockView key={index} block={block} tone="primary" renderText={renderCitations} />
      ))}
    </View>
  );
}

function renderCitations(text: string) {
  return text.split(CITATION_PATTERN).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text key={index} variant="citation" tone="accent">
        {`${NO_BREAK_SPACE}[${part}]`}
      </Text>
    ),
  );
}
