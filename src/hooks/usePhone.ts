import { showToast } from '../components/ui';
import { toDialString } from '../domain/phone/dialString';
import { useCopyText } from './useCopyText';
import { useServices } from './useServices';

/** Calls and texts. A device that cannot do so copies instead and shows a toast, so close any sheet first. */
export function usePhone() {
  const { links, sms } = useServices().platform;
  const copyText = useCopyText();

  async function callNumber(phoneNumber: string): Promise<void> {
    try {
      await links.openUrl(`tel:${toDialString(phoneNumber)}`);
    } catch {
      const message = (await copyText(phoneNumber))
        ? `This device couldn’t dial, so ${phoneNumber} has been copied.`
        : `This device couldn’t dial. Call ${phoneNumber} from another phone.`;
      showToast({ tone: 'info', message, isOverHeader: true });
    }
  }

  /** Opens a draft for the walker to send. */
  async function draftText(phoneNumber: string, text: string): Promise<void> {
    try {
      await sms.openDraft(toDialString(phoneNumber), text);
    } catch {
      const message = (await copyText(text))
        ? `This device couldn’t text, so the message for ${phoneNumber} has been copied.`
        : `This device couldn’t text. Text ${phoneNumber} from another phone.`;
      showToast({ tone: 'info', message, isOverHeader: true });
    }
  }

  return { callNumber, draftText };
}
