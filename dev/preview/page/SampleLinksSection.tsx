import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';

import type { FakeDevice } from '../../fakes/fakeDevice';
import { useDeviceState } from '../useDeviceState';
import { Section } from './controls';
import { DEFAULT_LINK, LINK_GROUPS } from './sampleLinks';

interface SampleLinksSectionProps {
  device: FakeDevice;
  onShare(sharedText: string): void;
}

export function SampleLinksSection({ device, onShare }: SampleLinksSectionProps) {
  const [selectedLink, setSelectedLink] = useState(DEFAULT_LINK);

  return (
    <Section icon={Link} title="Sample links">
      <p className="hint">Pick one below. Copy it and tap + in the app, or share it.</p>
      <div className="selected-link">
        <output aria-label="Selected link">{selectedLink.url}</output>
        <div className="button-row">
          <CopyButton device={device} label="Copy link" text={selectedLink.url} />
          <button onClick={() => onShare(selectedLink.url)}>Share</button>
          {selectedLink.fullText && (
            <CopyButton device={device} label="Copy full text" text={selectedLink.fullText} />
          )}
        </div>
      </div>
      {Object.entries(LINK_GROUPS).map(([title, links]) => (
        <fieldset key={title} className="chips">
          <legend>{title}</legend>
          {links.map(link => (
            <button
              key={link.url}
              aria-pressed={link === selectedLink}
              onClick={() => setSelectedLink(link)}
            >
              {link.label}
            </button>
          ))}
        </fieldset>
      ))}
    </Section>
  );
}

interface CopyButtonProps {
  device: FakeDevice;
  label: string;
  text: string;
}

function CopyButton({ device, label, text }: CopyButtonProps) {
  const isCopied = useDeviceState(device, state => state.clipboardText === text);

  // The app reads the fake clipboard; a keyboard paste reads the computer's.
  async function copyText() {
    device.update({ clipboardText: text });
    await navigator.clipboard.writeText(text);
  }

  return (
    <button className="primary" onClick={copyText}>
      {isCopied ? 'Copied' : label}
    </button>
  );
}
