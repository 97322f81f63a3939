import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './card';
import { Icon, type IconName } from './icon';
import { RowContent } from './row-content';

type Fact = { icon: IconName; title: string; text: string };

export function FactList({ facts }: { facts: Fact[] }): ReactElement {
  return (
    <Card style={styles.card}>
      {facts.map(({ icon, title, text }) => (
        <RowContent key={title} icon={<Icon name={icon} />} title={title} description={text} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 6 } });
