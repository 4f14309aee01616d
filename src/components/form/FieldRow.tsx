import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { ListRow } from '../ListRow';
import { FieldError } from './FieldError';
import type { FieldFrameProps } from './FieldFrame';

/** A row of a `ListGroup` with a label and a hint beside a control, and its error below. */
export function FieldRow({ label, hint, errorMessage, children }: FieldFrameProps): ReactElement {
  return (
    <View>
      <ListRow title={label} subtitle={hint} trailing={children} />
      {errorMessage ? (
        <View style={styles.error}>
          <FieldError message={errorMessage} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
