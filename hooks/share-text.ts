import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import { showError, showNotice } from '@/hooks/notices';

/** `what` starts the notice: "Code copied". */
export async function copyText(what: string, text: string): Promise<void> {
  if (await setStringAsync(text)) showNotice(`${what} copied`);
  else showError("Couldn't copy. Select the text and copy it by hand.");
}

/** Opens the system's share sheet. Most desktop browsers have none, and there the message is copied. */
export async function shareMessage(message: string): Promise<void> {
  try {
    await Share.share({ message });
  } catch (error) {
    if ((error as Error).name !== 'AbortError') await copyText('Message', message);
  }
}
