import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { FieldError } from './FieldError';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  children: ReactNode;
}

/** Puts a label above a control, and its error or else its hint below. */
export function FieldFrame({ label, hint, errorMessage, children }: FieldFrameProps): ReactElement {
  return (
    <View style={styles.frame}>
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
      {children}
      {errorMessage ? (
        <FieldError message={errorMessage} />
      ) : (
        Boolean(hint) && (
          <AppText variant="secondary" color="textMuted">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
});
