import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';

import { openApp } from './support/app';

test('Help has steps for each transport and each computer', async () => {
  await openApp('/help');
  for (const guide of [/QR code/, /Wi-Fi/, /iPhone/, /Android/, /Bluetooth/, /Mac/, /Windows/, /Linux/]) {
    expect(screen.getByRole('button', { name: guide })).toBeOnTheScreen();
  }
  fireEvent.press(screen.getByRole('button', { name: 'Permissions on a Mac' }));
  expect(screen.getByText(/under Screen Recording/)).toBeOnTheScreen();
  expect(screen.getByText(/under Accessibility/)).toBeOnTheScreen();
});

test.each([
  [/on my call/, /Share the whole screen, not a window/],
  [/PowerPoint or Keynote/, /draw over them, but not yet step/],
])('Help answers %s', async (question, answer) => {
  await openApp('/help');
  expect(screen.queryByText(answer)).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: question }));
  expect(screen.getByText(answer)).toBeOnTheScreen();
});
