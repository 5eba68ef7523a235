import { Copy } from 'lucide-react';

import { IconButton } from './button';
import { showToast } from './toasts';

interface CopyButtonProps {
  text: string;
  /** What `text` is, such as `team code`. */
  name: string;
  className?: string;
}

export function CopyButton({ text, name, className }: CopyButtonProps) {
  async function copyText() {
    try {
      await navigator.clipboard.writeText(text);
      showToast(`Copied the ${name}.`);
    } catch {
      showToast(`The browser did not allow copying. Select the ${name} and copy it.`, 'danger');
    }
  }
  return <IconButton icon={Copy} label={`Copy ${name}`} className={className} onClick={copyText} />;
}
