import Quote from 'lucide-react-native/icons/quote';
import { StyleSheet } from 'react-native';

import { LinkedText } from './LinkedText';
import { SourceLink } from './SourceLink';
import { Row } from '../../components/Stack';
import { Surface } from '../../components/Surface';
import { ThemedIcon } from '../../components/ThemedIcon';
import { TitleBlock } from '../../components/TitleBlock';
import type { Quote as QuotedPost } from '../../domain/postRecord';

export function QuoteBlock({ quote }: { quote: QuotedPost }) {
  return (
    <Surface variant="inset" role="group" aria-label="Quoted post">
      <Row style={styles.header}>
        <TitleBlock
          title={quote.authorName}
          subtitle={`@${quote.authorHandle}`}
          numberOfLines={1}
        />
        <ThemedIcon icon={Quote} size={16} />
      </Row>
      {quote.text !== '' && <LinkedText text={quote.text} variant="body" />}
      <SourceLink url={quote.sourceUrl} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start' },
});
