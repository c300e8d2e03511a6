import { fireEvent, screen } from '@testing-library/react-native';

/** Types `text` into the composer of the current screen and submits it. */
export async function submitRequest(text: string): Promise<void> {
  const composer = await screen.findByLabelText('Request');
  fireEvent.changeText(composer, text);
  fireEvent(composer, 'submitEditing');
}
