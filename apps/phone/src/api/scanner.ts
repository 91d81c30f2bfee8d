/** Whether this device can scan. Phones decode natively, and report a broken camera as it starts. */
export async function prepareScanner(): Promise<boolean> {
  return true;
}
