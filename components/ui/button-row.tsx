import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from './button';
import { Row } from './stack';

/** Buttons that share a row, and wrap when a label needs more than its share. */
export function ButtonRow({ buttons }: { buttons: ButtonProps[] }): ReactElement {
  return (
    <Row gap="ms" align="stretch" wraps>
      {buttons.map((button) => (
        <Button key={button.label} {...button} style={styles.button} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '44%', maxWidth: '100%' } });
