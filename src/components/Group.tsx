import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyles, size, space } from '../theme';
import { Card } from './Card';
import { Text } from './Text';

export function SectionTitle({ children }: { children: string }): ReactElement {
  const styles = useStyles();
  return (
    <Text role="heading" variant="labelStrong" color="onSurfaceMuted" style={styles.caption}>
      {children}
    </Text>
  );
}

export function RowSeparator({ isInset }: { isInset: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.separator, isInset && styles.insetSeparator]} />;
}

interface GroupProps {
  title?: string;
  footer?: string;
  /** Starts the separators after the rows' icon tiles. */
  hasIcons?: boolean;
  children: ReactNode;
}

/** A titled card of a few rows. For a list of unbounded length, use GroupedList. */
export function Group({ title, footer, hasIcons = false, children }: GroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <Card>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <RowSeparator isInset={hasIcons} />}
              {row}
            </Fragment>
          ))}
      </Card>
      {footer !== undefined && (
        <Text variant="label" color="onSurfaceMuted" style={styles.caption}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { gap: space.sm },
  caption: { paddingHorizontal: space.md },
  separator: { height: StyleSheet.hairlineWidth, marginLeft: space.md, backgroundColor: colors.outlineVariant },
  insetSeparator: { marginLeft: size.tile + 2 * space.md },
}));
