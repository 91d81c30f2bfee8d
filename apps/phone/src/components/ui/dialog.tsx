import { Alert } from 'react-native';

export interface Question<Answer> {
  title: string;
  message?: string;
  /** One or two, the likeliest last: Android has room for three buttons. */
  choices: readonly { answer: Answer; label: string; destructive?: boolean }[];
  cancelLabel?: string;
}

/** Asks in the system's own alert. Gives the chosen answer, or null for Cancel. */
export function ask<const Answer>(question: Question<Answer>): Promise<Answer | null> {
  const { title, message, choices, cancelLabel = 'Cancel' } = question;
  return new Promise((resolve) => {
    const cancel = (): void => resolve(null);
    const buttons = choices.map(({ answer, label, destructive }) => ({
      text: label,
      style: destructive ? ('destructive' as const) : ('default' as const),
      onPress: () => resolve(answer),
    }));
    Alert.alert(title, message, [{ text: cancelLabel, style: 'cancel', onPress: cancel }, ...buttons], {
      cancelable: true,
      onDismiss: cancel,
    });
  });
}

/** Only the web, which has no alert with buttons of our own, draws its dialogs itself. */
export function DialogHost(): null {
  return null;
}
