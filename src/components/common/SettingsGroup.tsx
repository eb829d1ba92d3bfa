import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { SettingsDivider } from './SettingsDivider';

interface SettingsGroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card with a divider between its direct children. */
export function SettingsGroup({ title, footer, children }: SettingsGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText
          variant="overline"
          color="textTertiary"
          role="heading"
          style={styles.caption}
        >
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <SettingsDivider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer !== undefined && (
        <AppText variant="caption" color="textTertiary" style={styles.caption}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  caption: { paddingHorizontal: 2 },
  card: { padding: 0 },
});
