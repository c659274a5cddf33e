import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../config/spacing';
import type { ResultsView } from '../../lib/assessment/resultsView';
import { Card, Row } from '../Layout';
import { HelpText, UiText } from '../UiText';

/** One large figure above two columns of stat cards. */
export function ResultFigures({
  view: { headline, figures },
}: {
  readonly view: ResultsView;
}): ReactElement {
  return (
    <>
      <View accessible testID={`results-${headline.id}`}>
        <UiText variant="figure" color="primary" isCentered>
          {headline.value}
        </UiText>
        <HelpText isCentered>{headline.label}</HelpText>
      </View>
      <Row wraps style={styles.cards}>
        {figures.map(({ id, value, label }) => (
          <Card key={id} accessible testID={`results-${id}`} style={styles.card}>
            <UiText variant="subheading">{value}</UiText>
            <HelpText>{label}</HelpText>
          </Card>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { alignItems: 'stretch' },
  card: { flexGrow: 1, flexBasis: '40%', gap: 0, padding: SPACE.md },
});
